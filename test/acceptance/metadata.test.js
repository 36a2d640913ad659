import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';

import { TEST_TMDB_ACCESS_TOKEN, TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { setUpApp } from '../support/setUpApp';
import { findControl, press, pressBack, queryControl, typeText } from '../support/userActions';

const startApp = setUpApp();

const KEY_FIELD = 'API key or read access token';
const SEARCH_FIELD = 'Search films and shows';

const openKeys = async () => {
  await press('Settings');
  await press(/^Keys/);
};

const testKey = async (text) => {
  await openKeys();
  await typeText(KEY_FIELD, text);
  await press('Test');
};

const saveKey = async ({ services }) => {
  await services.media.keys.saveKey(TEST_TMDB_API_KEY);
  await services.media.waitForMatching();
};

const openFixMatch = async (fileName, cardLabel, prepare = saveKey) => {
  const device = await startApp({ files: [fileName], sourceKind: 'video', prepare });
  await press('Media');
  await screen.findByText('1 film');
  await press(cardLabel);
  await press('Fix Match');
  return device;
};

test('acceptance 3: with a valid key, Test says "Key valid" and a rescan adds poster and overview', async () => {
  await startApp({ files: ['Film.Name.2019.mkv'], sourceKind: 'video' });

  await testKey(TEST_TMDB_API_KEY);
  expect(await screen.findByText('Key valid')).toBeOnTheScreen();
  await pressBack();
  await press(/^Sources/);
  await press('Rescan');
  await screen.findByText('1 film');

  const poster = await screen.findByTestId('artwork-image');
  expect(JSON.stringify(poster.props.source)).toMatch(/cache\/tmdb\/.*poster/);
  await press(/^Film Name/);
  expect(await screen.findByText(/nobody can agree what to call it/)).toBeOnTheScreen();
});

describe('Keys', () => {
  test('accepts a read access token with stray whitespace', async () => {
    await startApp();
    await testKey(` ${TEST_TMDB_ACCESS_TOKEN}\n`);

    expect(await screen.findByText('Key valid')).toBeOnTheScreen();
  });

  test('says "Key rejected" for a wrong key, and keeps what was typed', async () => {
    const wrongKey = 'f'.repeat(32);
    await startApp();
    await testKey(wrongKey);

    expect(await screen.findByText('Key rejected')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(wrongKey)).toBeOnTheScreen();
  });

  test('says when TMDB cannot be reached', async () => {
    const { fakes } = await startApp();
    fakes.tmdb.setFailure({ status: 503 });
    await testKey(TEST_TMDB_API_KEY);

    expect(await screen.findByText(/TMDB could not be reached/)).toBeOnTheScreen();
  });

  test('masks a saved key', async () => {
    await startApp();
    await testKey(TEST_TMDB_API_KEY);

    expect(await screen.findByText(/^•+cdef$/)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(TEST_TMDB_API_KEY)).toBeNull();
  });

  test('stores the key in the secure store only', async () => {
    const { adapters, directory, restart } = await startApp({
      files: ['Film.Name.2019.mkv'],
      sourceKind: 'video',
      prepare: saveKey,
    });
    await restart();

    expect(await adapters.secureStore.getItem('tmdbKey')).toBe(TEST_TMDB_API_KEY);
    expect((await adapters.settingsStore.getItem('settings')) ?? '').not.toContain(
      TEST_TMDB_API_KEY,
    );
    expect(await readFile(path.join(directory, 'snug.db'), 'latin1')).not.toContain(
      TEST_TMDB_API_KEY,
    );
  });

  test('Clear key removes the key', async () => {
    const { adapters } = await startApp({ prepare: saveKey });
    await openKeys();
    await press('Clear key');
    await screen.findByText('Clear your TMDB key?');
    await press('Clear key');

    await screen.findByLabelText(KEY_FIELD);
    expect(await adapters.secureStore.getItem('tmdbKey')).toBeNull();
  });

  test.each([
    [
      'a key saved by Notepad',
      Buffer.from(`\ufeff${TEST_TMDB_API_KEY}\r\n`, 'utf16le'),
      'Key valid',
    ],
    ['no key', 'Buy milk', 'There is no TMDB key in “key.txt”.'],
  ])('reads a text file with %s', async (_description, content, expectedText) => {
    await startApp({ files: { 'key.txt': content } });
    await openKeys();
    await press('Read from a file');
    await press(/^USB drive/);
    await press(/^key\.txt/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Fix Match', () => {
  test('offers a show for a file that was taken for a film', async () => {
    await openFixMatch('Night Ferry.mkv', /^Night Ferry/);
    await press('Night Ferry · 2018 · Show');

    await screen.findByText('Matched to “Night Ferry”');
    expect(await screen.findByText(/^Every night the Marguerite/)).toBeOnTheScreen();
  });

  test('searches for typed text that ends in a year', async () => {
    await openFixMatch('Unknown.2001.mkv', /^Unknown/);
    await screen.findByText('Nothing found for “Unknown”');
    await typeText(SEARCH_FIELD, 'salt harbour 2021');

    expect(await findControl('Salt Harbour · 2021 · Film')).toBeOnTheScreen();
    expect(queryControl('Salt Harbour · 1994 · Film')).toBeNull();
  });

  test('clears a match', async () => {
    await openFixMatch('Low.Orbit.2010.mkv', /^Low Orbit/);
    await press('Clear match');
    await screen.findByText('Clear this match?');
    await press('Clear match');
    await screen.findByText('Match cleared');
    await pressBack();
    await press('Unmatched');

    expect(await screen.findByText('1 title')).toBeOnTheScreen();
  });

  test('shows a banner and disables search while offline', async () => {
    const { adapters } = await openFixMatch('Low.Orbit.2010.mkv', /^Low Orbit/);
    await act(async () => adapters.network.setConnected(false));

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_FIELD).props.editable).toBe(false);
  });

  test('leads to Keys when there is no key', async () => {
    await openFixMatch('Low.Orbit.2010.mkv', /^Low Orbit/, async () => {});
    await press('Add a key');

    expect(await screen.findByLabelText(KEY_FIELD)).toBeOnTheScreen();
  });
});
