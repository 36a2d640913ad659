import { screen } from '@testing-library/react-native';
import iconv from 'iconv-lite';

import {
  leavePlayer,
  loadVideo,
  openTitleAndPlay,
  playTo,
  waitForFocus,
} from '../../../support/playerActions';
import { setUpApp } from '../../../support/setUpApp';
import { findControl, press, pressBack, pressKey } from '../../../support/userActions';

const startApp = setUpApp();

const VIDEO_SIZE_BYTES = 900_000_000;
const EMBEDDED_TRACKS = {
  audioTracks: [
    { id: '2', language: 'en', label: 'English', name: null, isDefault: true },
    { id: '3', language: 'fr', label: 'French', name: null, isDefault: false },
  ],
  subtitleTracks: [{ id: '4', language: 'de', label: 'German', name: null, isDefault: false }],
};

const createSrt = (text) => `1\r\n00:00:05,000 --> 00:00:08,000\r\n${text}\r\n`;

const playFilm = async (sidecars, media) => {
  const files = { 'Films/Film.2019.mkv': VIDEO_SIZE_BYTES, ...sidecars };
  await startApp({ files, sourceKind: 'video' });
  await openTitleAndPlay(/^Film/);
  return loadVideo(media);
};

const chooseInMenu = async (rowName, choiceName) => {
  await pressKey('up');
  await press(rowName);
  await press(choiceName);
  await pressBack();
  await waitForFocus();
};

const playAgain = async (media) => {
  await leavePlayer();
  await press(/^Play/);
  return loadVideo(media);
};

test('a sidecar without a language shows by itself, for the length of each cue', async () => {
  const player = await playFilm({ 'Films/Film.2019.srt': createSrt('Hello') });

  await playTo(player, 5);
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  await playTo(player, 8);
  expect(screen.queryByText('Hello')).toBeNull();
});

test('a Russian .srt in Subs/, saved as Windows-1251, is readable', async () => {
  const text = 'Привет, как дела?';
  const player = await playFilm({
    'Films/Subs/2_Russian.srt': iconv.encode(createSrt(text), 'windows-1251'),
  });

  await chooseInMenu(/^Subtitles/, /^Русский/);
  await playTo(player, 6);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a delay shows the cues later', async () => {
  const player = await playFilm({ 'Films/Film.2019.srt': createSrt('Hello') });
  await playTo(player, 5.1);
  await screen.findByText('Hello');

  await pressKey('up');
  await press('Show subtitles later');

  expect(screen.getByText('+0.25 s')).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});

test('the size setting enlarges the text', async () => {
  const player = await playFilm({ 'Films/Film.2019.srt': createSrt('Hello') });
  await playTo(player, 6);
  expect(await screen.findByText('Hello')).toHaveStyle({ fontSize: 22 });

  await chooseInMenu(/^Subtitle size/, 'Large');

  expect(screen.getByText('Hello')).toHaveStyle({ fontSize: 22 * 1.3 });
});

test.each([
  ['No subtitles could be read from “Film.2019.srt”.', '<html>Not found</html>'],
  ['“Film.2019.srt” is too large to be a subtitle file.', 500_000_000],
])('the film plays on after the message: %s', async (message, content) => {
  const player = await playFilm({ 'Films/Film.2019.srt': content });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(player.playing).toBe(true);
});

test('the chosen audio language is used the next time', async () => {
  const player = await playFilm({}, EMBEDDED_TRACKS);
  await chooseInMenu('Audio · English', 'Français');
  expect(player.audioTrack.id).toBe('3');

  expect((await playAgain(EMBEDDED_TRACKS)).audioTrack.id).toBe('3');
});

test('the chosen subtitle language is used the next time', async () => {
  const player = await playFilm({}, EMBEDDED_TRACKS);
  await chooseInMenu('Subtitles · Off', 'Deutsch');
  expect(player.subtitleTrack.id).toBe('4');

  expect((await playAgain(EMBEDDED_TRACKS)).subtitleTrack.id).toBe('4');
});

test('subtitles that were turned off stay off the next time', async () => {
  await playFilm({ 'Films/Film.2019.srt': createSrt('Hello') });
  await chooseInMenu(/^Subtitles/, 'Off');

  await playAgain();
  await pressKey('up');

  expect(await findControl('Subtitles · Off')).toBeOnTheScreen();
});

test('choosing a sidecar turns the embedded subtitles off', async () => {
  const player = await playFilm({ 'Films/Film.2019.en.srt': createSrt('Hello') }, EMBEDDED_TRACKS);
  await chooseInMenu(/^Subtitles/, 'Deutsch');

  await chooseInMenu(/^Subtitles/, /^English/);

  expect(player.subtitleTrack).toBeNull();
});
