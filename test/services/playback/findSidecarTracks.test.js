import { findSidecarTracks } from '../../../services/playback/findSidecarTracks';

const toFile = (path) => ({
  subdirectory: path.slice(0, path.lastIndexOf('/') + 1),
  name: path.split('/').at(-1),
  location: path,
  role: path.endsWith('.mkv') ? 'primary' : 'companion',
});

const findTracks = (videoName, paths) =>
  findSidecarTracks(videoName, [videoName, ...paths].map(toFile));

test.each([
  ['It.2017.srt', { language: null, isForced: false, isSdh: false }],
  ['it.2017.EN.SRT', { language: 'en', languageName: 'English' }],
  ['It.2017.fre.forced.srt', { language: 'fr', isForced: true }],
  ['It.2017.pt-BR.vtt', { language: 'pt' }],
  ['It.2017 [German] (SDH).srt', { language: 'de', isSdh: true }],
  ['It.2017.en.hi.srt', { language: 'en', isSdh: true }],
  ['It.2017.hi.srt', { language: 'hi', isSdh: false }],
  ['Subs/3_Russian.srt', { language: 'ru' }],
  ['Subtitles/Español.forced.srt', { language: 'es', isForced: true }],
  ['It.2017.Franc\u0327ais.srt', { language: 'fr' }],
  ['It.1080p.WEB.srt', { language: null }],
])('%s is described as %j', (path, description) => {
  expect(findTracks('It.2017.mkv', [path])).toMatchObject([description]);
});

test('among several videos, a video gets only the subtitles that carry its name', () => {
  const ownPaths = ['Ep 1.srt', 'Subs/Ep 1.en.srt', 'subs/Ep 1/2_English.srt'];
  const otherPaths = [
    'Ep 10.mkv',
    'Ep 10.srt',
    'Ep 1 Extended.mkv',
    'Ep 1 Extended.srt',
    'Subs/Ep 10/2_English.srt',
    'Subs/English.srt',
    'Submarine/Ep 1.srt',
  ];

  const tracks = findTracks('Ep 1.mkv', [...ownPaths, ...otherPaths]);

  expect(tracks.map(({ location }) => location)).toEqual(ownPaths);
});

test('a subtitle name with decomposed accents belongs to the video with composed ones', () => {
  const path = 'Ame\u0301lie.en.srt';

  expect(findTracks('Am\u00e9lie.mkv', ['Other.mkv', path])).toMatchObject([{ location: path }]);
});
