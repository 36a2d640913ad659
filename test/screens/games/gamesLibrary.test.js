import { screen, within } from '@testing-library/react-native';

import { listGames, recordGamePlayed } from '../../../database/gameRepository';
import { ORIGINAL_GAMES } from '../../../services/games/originalGames';
import { buildNesRom, buildSnesRom } from '../../support/roms';
import { setUpApp } from '../../support/setUpApp';
import {
  findControl,
  press,
  queryControl,
  setAppState,
  waitForAbsence,
} from '../../support/userActions';

const startApp = setUpApp();

const FILES = {
  'Title (USA) [!].sfc': buildSnesRom(),
  'Title (USA) [!].png': 'image',
  'Acorn.nes': buildNesRom(),
};

const openLibrary = async () => {
  const device = await startApp({ files: FILES, sourceKind: 'games' });
  await press('Games');
  return device;
};

test('a fresh installation shows every original game', async () => {
  await startApp();
  await press('Games');

  expect(await screen.findAllByLabelText(/Original game$/)).toHaveLength(ORIGINAL_GAMES.length);
});

test('a tagged ROM shows its plain title and the uncropped image beside it', async () => {
  await openLibrary();
  const image = within(await findControl('Title · SNES · USA')).getByTestId('artwork-image');

  expect(decodeURI(JSON.stringify(image.props.source))).toContain('Title (USA) [!].png');
  expect(image.props.contentFit).toBe('contain');
});

test('a system’s chip shows only its games', async () => {
  await openLibrary();
  await findControl(/^Acorn/);
  await press('SNES');

  expect(await screen.findByText('1 game')).toBeTruthy();
  expect(await findControl(/^Title/)).toBeTruthy();
  expect(queryControl(/^Acorn/)).toBeNull();
});

test('the letters offered are those of the games', async () => {
  await openLibrary();
  await press('A–Z');

  expect(await findControl('T')).toBeTruthy();
  expect(queryControl('B')).toBeNull();
});

test('games stay listed, and marked, while their drive is out', async () => {
  const device = await openLibrary();
  await findControl(/^Acorn/);
  await waitForAbsence(() => screen.queryByText(/Scanning/));
  await device.drive.unmount();
  await setAppState('active');

  expect(await findControl(/^Acorn.*Drive not found/)).toBeTruthy();
  expect(await screen.findByText(/can’t reach “USB”/)).toBeTruthy();
});

test('Home lists played games, the latest first', async () => {
  await startApp({
    files: FILES,
    sourceKind: 'games',
    prepare: async ({ services: { database } }) => {
      const [acorn] = await listGames(database, 'nes', { offset: 0, limit: 1 });
      const now = jest.spyOn(Date, 'now').mockReturnValue(1000);
      await recordGamePlayed(database, acorn.id);
      now.mockRestore();
      await recordGamePlayed(database, 'original:tuck-in');
    },
  });
  await screen.findByText('Recently Played Games');
  const cards = screen.getAllByLabelText(/ · (S?NES|Original game)/);

  expect(cards.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
    'Tuck In · Original game',
    'Acorn · NES',
  ]);
});
