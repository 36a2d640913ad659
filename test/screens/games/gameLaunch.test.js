import { waitFor } from '@testing-library/react-native';

import { play, quitGame, setUpGamePlayer } from '../../support/setUpGamePlayer';
import { press, pressBack } from '../../support/userActions';

// A screen may open with five, and pausing the music takes one.
const MAXIMUM_STATEMENT_COUNT = 4;

const openGame = setUpGamePlayer();

/** Restarts the app, and returns an array that collects the SQL of each later statement. */
const recordStatements = async (device) => {
  const { database } = device.adapters;
  const { open } = database;
  const statements = [];
  database.open = async () => {
    const connection = await open();
    const recorders = ['execute', 'run', 'getAll', 'getFirst'].map((name) => [
      name,
      (sql, parameters) => {
        statements.push(sql);
        return connection[name](sql, parameters);
      },
    ]);
    return { ...connection, ...Object.fromEntries(recorders) };
  };
  await device.restart();
  return statements;
};

const openOriginalGame = async () => {
  await pressBack();
  await press('Games');
  await press(/^Ember Watch/);
};

test.each([
  ['a cartridge', { system: 'snes' }],
  ['a disc', { system: 'ps1' }],
  ['an original game', { selectGame: openOriginalGame }],
])('continuing %s takes at most four statements', async (_kind, { system, selectGame }) => {
  const device = await openGame({ system });
  const statements = await recordStatements(device);
  await selectGame?.();
  (await play(device)).batterySave = 'castle';
  await quitGame();
  statements.length = 0;

  await play(device, 'Continue');

  await waitFor(() => expect(statements.at(-1)).toMatch(/^UPDATE games SET last_played_at/));
  expect(statements.length).toBeLessThanOrEqual(MAXIMUM_STATEMENT_COUNT);
});
