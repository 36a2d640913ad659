import { act, screen, waitFor } from '@testing-library/react-native';

import { recordGamePlayed } from '../../database/gameRepository';
import { savePosition } from '../../database/playbackRepository';
import { listTitles } from '../../database/titleRepository';
import { mapValues } from '../../utils/mapValues';
import { setUpApp } from '../support/setUpApp';
import { storeTimer } from '../support/timerActions';
import {
  expectFocus,
  findControl,
  longPress,
  press,
  queryControl,
  waitForAbsence,
} from '../support/userActions';

const startApp = setUpApp();

const startWithUnfinishedFilm = ({ layout, prepare } = {}) =>
  startApp({
    layout,
    files: ['Copper Line (2004).mkv', 'Low Orbit (2010).mkv'],
    sourceKind: 'video',
    prepare: async ({ device, services: { database } }) => {
      const [, film] = await listTitles(database, { category: 'films' }, { offset: 0, limit: 2 });
      await savePosition(database, { itemId: film.id, positionSec: 3000, durationSec: 6000 });
      await prepare?.({ device, database });
    },
  });

test('focus starts on Continue Watching', async () => {
  const device = await startWithUnfinishedFilm();
  await expectFocus(device, 'Low Orbit · 50 min left');
});

test('the hero says when the focused film would end', async () => {
  await startWithUnfinishedFilm();
  expect(await screen.findByText(/^2010 · 1 h 40 min · Ends at \d\d:\d\d$/)).toBeOnTheScreen();
});

test('the hero gives no end time for a film on a missing drive', async () => {
  await startWithUnfinishedFilm({ prepare: ({ device }) => device.drive.unmount() });
  expect(await screen.findByText('2010 · 1 h 40 min · Drive not found')).toBeOnTheScreen();
});

test('the hero follows focus', async () => {
  await startWithUnfinishedFilm();
  const card = await findControl('Copper Line · 2004');

  act(() => card.props.onFocus({}));

  await waitFor(() => expect(screen.queryAllByText(/Ends at/).length).toBe(0));
});

test('a film can be removed from Continue Watching', async () => {
  await startWithUnfinishedFilm();
  await longPress('Low Orbit · 50 min left');
  await press('Remove from this row');
  await waitFor(() => expect(screen.queryAllByText('Continue Watching').length).toBe(0));
});

test('a phone shows an unfinished film in the hero and not again as a card', async () => {
  await startWithUnfinishedFilm({ layout: 'phone' });
  await findControl('Resume · 50 min left');
  expect(queryControl('Low Orbit · 50 min left')).toBeNull();
});

test('the hero of a phone has the menu of its card', async () => {
  await startWithUnfinishedFilm({ layout: 'phone' });
  await press('Options for Low Orbit');
  expect(await findControl('Remove from this row')).toBeOnTheScreen();
});

test('a phone reaches Settings when Home cannot be loaded', async () => {
  await startApp({
    layout: 'phone',
    prepare: ({ services }) =>
      services.database.writeStatement([], 'DROP TABLE watchlist_entries', []),
  });
  await screen.findByText('This could not be loaded');
  expect(await findControl('Settings')).toBeOnTheScreen();
});

test('Home draws after at most 10 SQL statements', async () => {
  const statements = [];
  let hasDrawn = false;
  const recordReads = (connection) =>
    mapValues(connection, (operation) => (sql, ...parameters) => {
      hasDrawn ||= Boolean(screen.queryByText('Continue Watching'));
      if (!hasDrawn) statements.push(sql);
      return operation(sql, ...parameters);
    });
  await startWithUnfinishedFilm({
    prepare: ({ device: { adapters } }) => {
      const { open } = adapters.database;
      adapters.database = { open: () => open().then(recordReads) };
    },
  });
  await screen.findByText('Continue Watching');
  hasDrawn = true;
  expect(statements.length).toBeGreaterThan(0);
  expect(statements.length).toBeLessThanOrEqual(10);
});

describe('while a drive is being scanned', () => {
  let releaseScan;

  const holdScan = ({ adapters: { storage } }) => {
    const { listDirectory } = storage;
    const release = new Promise((resolve) => {
      releaseScan = resolve;
    });
    jest
      .spyOn(storage, 'listDirectory')
      .mockImplementation((location) => release.then(() => listDirectory(location)));
  };

  const startWithFirstScan = () =>
    startApp({
      files: ['Low Orbit (2010).mkv'],
      prepare: async ({ device, services }) => {
        const { location } = device.drive;
        await services.sources.addSource({ kind: 'video', location, label: 'USB' });
        holdScan(device);
      },
    });

  afterEach(() => releaseScan());

  test('Home shows the progress of a first scan', async () => {
    await startWithFirstScan();
    expect(await findControl('USB · Scanning… 0 found')).toBeOnTheScreen();
  });

  test('the progress goes when the scan ends', async () => {
    await startWithFirstScan();
    await findControl(/Scanning/);

    releaseScan();

    await findControl(/^Low Orbit/);
    await waitForAbsence(() => queryControl(/Scanning/));
  });

  test('Home does not show a rescan', async () => {
    const { adapters } = await startWithUnfinishedFilm({
      prepare: ({ device }) => holdScan(device),
    });
    await waitFor(() => expect(adapters.storage.listDirectory).toHaveBeenCalled());
    await findControl(/^I have 40 minutes/);
    expect(queryControl(/Scanning/)).toBeNull();
  });
});

describe('with a played game', () => {
  const playGame = (database) => recordGamePlayed(database, 'original:ember-watch');

  test('the hero follows focus to the game', async () => {
    await startWithUnfinishedFilm({ prepare: ({ database }) => playGame(database) });
    const card = await findControl(/^Ember Watch/);

    act(() => card.props.onFocus({}));

    expect(await screen.findByText(/· Played /)).toBeOnTheScreen();
  });

  test('Home still offers to add a media folder', async () => {
    await startApp({ prepare: ({ services }) => playGame(services.database) });
    await findControl(/^Ember Watch/);
    expect(await findControl(/^Add a media folder/)).toBeOnTheScreen();
  });
});

describe('I have 40 minutes', () => {
  test('says when lengths are known if nothing fits', async () => {
    await startWithUnfinishedFilm();
    await press(/^I have 40 minutes/);
    expect(await screen.findByText(/once it has been matched/)).toBeOnTheScreen();
  });

  test('lists a film once the chosen length is enough', async () => {
    await startWithUnfinishedFilm();
    await press(/^I have 40 minutes/);
    await press('1 h');
    expect(await findControl('Low Orbit · 50 min left')).toBeOnTheScreen();
  });

  test('offers the time left on a timer', async () => {
    await startWithUnfinishedFilm({ prepare: ({ database }) => storeTimer(database, 7200) });
    await press(/^I have 40 minutes/);
    await press('Until the timer ends');
    expect(await findControl('Low Orbit · 50 min left')).toBeOnTheScreen();
  });
});
