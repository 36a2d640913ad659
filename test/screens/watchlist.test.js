import { act, screen, waitFor } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';

import { listTitles } from '../../database/titleRepository';
import { setInWatchlist } from '../../database/watchlistRepository';
import { setUpApp } from '../support/setUpApp';
import {
  findControl,
  listControlLabels,
  longPress,
  press,
  pressBack,
} from '../support/userActions';

const startApp = setUpApp();
const FILES = ['Alpha (2001).mkv', 'Bravo (2002).mkv', 'Delta (2003).mkv'];

const addAllToWatchlist = async ({ services: { database } }) => {
  for (const title of await listTitles(database, { category: 'films' }, { offset: 0, limit: 3 })) {
    await setInWatchlist(database, title.id, true);
  }
};

const openWatchlist = async () => {
  await press('Media');
  await press('Watchlist');
  await screen.findByText(/^Hold/);
};

const startOnWatchlist = async (layout) => {
  const device = await startApp({
    layout,
    files: FILES,
    sourceKind: 'video',
    prepare: addAllToWatchlist,
  });
  await openWatchlist();
  return device;
};

const expectOrder = (titles) =>
  waitFor(() =>
    expect(listControlLabels(/^\w+ · 200/).map((label) => label.split(' ')[0])).toEqual(titles),
  );

const moveAlphaDownByRemote = async () => {
  await longPress('Alpha · 2001');
  await press('Move');
  const nextRow = await findControl('Bravo · 2002');
  act(() => nextRow.props.onFocus({}));
};

test('Add to Watchlist gives Home a Watchlist row', async () => {
  await startApp({ files: FILES, sourceKind: 'video' });
  await press('Bravo · 2002');
  await press('Add to Watchlist');
  await findControl('Remove from Watchlist');

  await pressBack();

  expect(await screen.findByRole('heading', { name: 'Watchlist' })).toBeOnTheScreen();
});

test('a move by remote is stored', async () => {
  const { restart } = await startOnWatchlist('tv');
  await moveAlphaDownByRemote();
  await press(/^Alpha/);

  await restart();
  await openWatchlist();

  await expectOrder(['Bravo', 'Alpha', 'Delta']);
});

test('Back cancels a move', async () => {
  await startOnWatchlist('tv');
  await moveAlphaDownByRemote();
  await expectOrder(['Bravo', 'Alpha', 'Delta']);

  await pressBack();

  await expectOrder(['Alpha', 'Bravo', 'Delta']);
});

test('the long-press menu removes a title', async () => {
  await startOnWatchlist('tv');
  await longPress('Bravo · 2002');
  await press('Remove');
  await expectOrder(['Alpha', 'Delta']);
});

test('a drag on a phone is stored', async () => {
  const { restart } = await startOnWatchlist('phone');
  await act(async () =>
    screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from: 2, to: 0 }),
  );

  await restart();
  await openWatchlist();

  await expectOrder(['Delta', 'Alpha', 'Bravo']);
});
