import { screen } from '@testing-library/react-native';

import {
  leavePlayer,
  loadVideo,
  openTitleAndPlay,
  playTo,
  playToEnd,
} from '../../../support/playerActions';
import { setUpApp } from '../../../support/setUpApp';
import { findControl, press, pressBack, setAppState } from '../../../support/userActions';

const startApp = setUpApp();

const playFilmTo = async (positionSec) => {
  const device = await startApp({ files: ['Film.Name.2019.mkv'], sourceKind: 'video' });
  await openTitleAndPlay(/^Film Name/);
  const player = await loadVideo();
  await playTo(player, positionSec);
  return { device, player };
};

test('paused at 30:00, the film is still at 30:00 after leaving the app and returning', async () => {
  const { player } = await playFilmTo(1800);

  await press('Pause');
  await setAppState('background');
  await setAppState('active');

  expect(screen.getByText('30:00')).toBeOnTheScreen();
  expect(player).toMatchObject({ positionSec: 1800, playing: false });
});

test('the film pauses in the background, and resumes there after a restart', async () => {
  const { device, player } = await playFilmTo(1800);

  await setAppState('background');
  expect(player.playing).toBe(false);
  await setAppState('active');
  await device.restart();
  await press(/^Film Name.*left/);

  expect((await loadVideo()).positionSec).toBe(1800);
});

test('Start over ignores the saved position', async () => {
  await playFilmTo(1800);
  await leavePlayer();

  await press(/^Start over/);

  expect(await loadVideo()).toMatchObject({ positionSec: 0, playing: true });
});

test('a film that was started from Home ends on its Title Detail, watched', async () => {
  await playFilmTo(1800);
  await leavePlayer();
  await pressBack();
  await press(/^Film Name.*left/);

  await playToEnd(await loadVideo());

  await press('More');
  expect(await findControl(/unwatched/)).toBeOnTheScreen();
  await pressBack();
  await pressBack();
  expect(await screen.findByRole('heading', { name: 'Recently Added' })).toBeOnTheScreen();
});
