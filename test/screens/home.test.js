import { act, screen, waitFor } from '@testing-library/react-native';

import { savePosition } from '../../database/playbackRepository';
import { listTitles } from '../../database/titleRepository';
import { setUpApp } from '../support/setUpApp';
import { expectFocus, findControl, longPress, press } from '../support/userActions';

const startApp = setUpApp();

const startWithUnfinishedFilm = () =>
  startApp({
    files: ['Copper Line (2004).mkv', 'Low Orbit (2010).mkv'],
    sourceKind: 'video',
    prepare: async ({ services: { database } }) => {
      const [, film] = await listTitles(database, { category: 'films' }, { offset: 0, limit: 2 });
      await savePosition(database, { itemId: film.id, positionSec: 3000, durationSec: 6000 });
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
