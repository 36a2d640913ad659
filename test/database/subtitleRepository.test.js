import { openDatabase } from '../../database/openDatabase';
import { saveFiles } from '../../database/sourceFileRepository';
import { saveSource } from '../../database/sourceRepository';
import { listSubtitleCandidates } from '../../database/subtitleRepository';
import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';

const SUBTITLE_PATHS = ['AMÉLIE.en.srt', 'English.srt', 'Subs/Amélie/2_French.srt'];

const toFile = (relativePath) => {
  const nameIndex = relativePath.lastIndexOf('/') + 1;
  return {
    directory: relativePath.slice(0, nameIndex),
    name: relativePath.slice(nameIndex),
    location: relativePath,
    role: relativePath.endsWith('.mkv') ? 'primary' : 'companion',
  };
};

const listCandidatePaths = async (otherVideoCount) => {
  const database = await openDatabase(createNodeDatabase(':memory:'));
  const source = { kind: 'video', path: '/drive', pathInVolume: '', label: 'USB' };
  const sourceId = await saveSource(database, source);
  const otherPaths = Array.from({ length: otherVideoCount }, (_, index) => `Clip ${index}.mkv`);
  const files = ['Amélie.mkv', ...SUBTITLE_PATHS, ...otherPaths].map(toFile);
  await database.write([], (transaction) => saveFiles(transaction, sourceId, files));
  const rows = await listSubtitleCandidates(database, {
    sourceId,
    directory: '',
    name: 'Amélie.mkv',
  });
  await database.close();
  return rows.map(({ location }) => location);
};

test("lists every subtitle file in a video's own directory", async () => {
  expect(await listCandidatePaths(0)).toEqual(expect.arrayContaining(SUBTITLE_PATHS));
});

test('lists only the files named after the video in a directory of many videos', async () => {
  expect(await listCandidatePaths(500)).toEqual([
    'AMÉLIE.en.srt',
    'Amélie.mkv',
    'Subs/Amélie/2_French.srt',
  ]);
});
