import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpApp } from '../support/setUpApp';
import {
  expectFocus,
  findControl,
  listControlLabels,
  longPress,
  press,
  pressBack,
  queryControl,
} from '../support/userActions';

const startApp = setUpApp();
const FILMS = ['The Long Thaw (1996).mkv', 'A Map of Rain (2002).mkv', 'Copper Line (2004).mkv'];
const FILMS_BY_YEAR = ['Copper Line · 2004', 'A Map of Rain · 2002', 'The Long Thaw · 1996'];
const EPISODES = ['S01E01', 'S01E02', 'S02E01'].map(
  (code) => `Night Ferry/Night.Ferry.${code}.mkv`,
);
const YEAR_PATTERN = / · \d{4}/;

const openLibrary = async (files) => {
  const device = await startApp({ files, sourceKind: 'video' });
  await press('Media');
  await findControl('Films');
  return device;
};

const expectLabels = (pattern, labels) =>
  waitFor(() => expect(listControlLabels(pattern)).toEqual(labels));

test('an empty library offers to add a folder', async () => {
  await startApp();
  await press('Media');
  expect(await screen.findByText('No media yet — add a folder')).toBeOnTheScreen();
});

test('focus starts on the first title', async () => {
  const device = await openLibrary(FILMS);
  await expectFocus(device, 'Copper Line · 2004');
});

test('titles are sorted without their articles', async () => {
  await openLibrary(FILMS);
  await expectLabels(YEAR_PATTERN, [
    'Copper Line · 2004',
    'The Long Thaw · 1996',
    'A Map of Rain · 2002',
  ]);
});

test('sorting by year puts the newest first', async () => {
  await openLibrary(FILMS);
  await press('Title');
  await press('Year');
  await expectLabels(YEAR_PATTERN, FILMS_BY_YEAR);
});

test('focus returns to the sort chip after the order changes', async () => {
  const device = await openLibrary(FILMS);
  await expectFocus(device, 'Copper Line · 2004');
  const sortChip = await findControl('Title');
  act(() => sortChip.props.onFocus({}));

  await press('Title');
  await press('Year');

  await expectLabels(YEAR_PATTERN, FILMS_BY_YEAR);
  await expectFocus(device, 'Year');
});

test('a library of only shows opens on Shows', async () => {
  await openLibrary(EPISODES);
  expect(await screen.findByText('1 show')).toBeOnTheScreen();
});

test('"Unwatched only" hides a film that was marked as watched', async () => {
  await openLibrary(FILMS);
  await press('Copper Line · 2004');
  await press('More');
  await press('Mark as watched');
  await pressBack();

  await press('Filter');
  await press('Unwatched only');
  await pressBack();

  await expectLabels(YEAR_PATTERN, ['The Long Thaw · 1996', 'A Map of Rain · 2002']);
});

test('jumping to a letter focuses its first title', async () => {
  const device = await openLibrary(FILMS);
  await press('A–Z');
  await press('M');
  await expectFocus(device, 'A Map of Rain · 2002');
});

test('Back from Title Detail returns focus to its card', async () => {
  const device = await openLibrary(FILMS);
  await press('A Map of Rain · 2002');
  await expectFocus(device, 'Play');

  await pressBack();

  await expectFocus(device, 'A Map of Rain · 2002');
});

test('the mounted cards stay bounded at the end of 1,000 films', async () => {
  await openLibrary(Array.from({ length: 1000 }, (_, index) => `Film ${1000 + index}x (2001).mkv`));
  await findControl('Film 1000x · 2001');
  const grid = screen.UNSAFE_getAllByProps({ numColumns: 6 })[0].findByType('RCTScrollView');

  fireEvent.scroll(grid, {
    nativeEvent: { contentOffset: { x: 0, y: 1_000_000 }, contentSize: {}, layoutMeasurement: {} },
  });

  await findControl('Film 1999x · 2001');
  expect(listControlLabels(/^Film \d|^Loading/).length).toBeLessThan(150);
});

describe('a show', () => {
  const openShow = async () => {
    const device = await openLibrary(EPISODES);
    await press('Night Ferry');
    await findControl('Play S1 E1');
    return device;
  };

  test('lists the episodes of the chosen season', async () => {
    await openShow();
    await press('Season 2');
    await expectLabels(/^Episode/, ['Episode 1']);
  });

  test('plays the next season once one is marked as watched', async () => {
    await openShow();
    await press('More');
    await press('Mark season as watched');
    expect(await findControl('Play S2 E1')).toBeOnTheScreen();
  });

  test('is in Next Up once an episode is watched', async () => {
    await openShow();
    await longPress('Episode 1');
    await press('Mark as watched');
    await pressBack();
    await press('Home');

    expect(await findControl('Night Ferry · S1 E2')).toBeOnTheScreen();
  });

  test('names the drive to connect instead of playing', async () => {
    const { drive } = await openLibrary(EPISODES);
    await findControl('Night Ferry');
    await drive.unmount();
    await press(/^Night Ferry/);
    await findControl('Episode 1 · Drive not found');

    await press('Play S1 E1');

    expect(screen.getAllByText('Connect the drive that holds “USB” to play this.')).toHaveLength(2);
    expect(queryControl('Season 1')).toBeOnTheScreen();
  });
});
