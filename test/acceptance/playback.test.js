import { screen } from '@testing-library/react-native';

import { leavePlayer, loadVideo, openTitleAndPlay, playTo } from '../support/playerActions';
import { setUpApp } from '../support/setUpApp';
import { press, pressBack, waitForAbsence } from '../support/userActions';

const startApp = setUpApp();

const MINUTE_SEC = 60;
const FILM = { durationSec: 100 * MINUTE_SEC };

const stopAtThirtyMinutesAndGoHome = async () => {
  await startApp({ files: ['Film.Name.2019.mkv'], sourceKind: 'video' });
  await openTitleAndPlay(/^Film Name/);
  await playTo(await loadVideo(FILM), 30 * MINUTE_SEC);
  await leavePlayer();
  await pressBack();
  await screen.findByRole('heading', { name: 'Continue Watching' });
};

test('acceptance 4: a 100-minute film stopped at 30 minutes resumes there from Continue Watching', async () => {
  await stopAtThirtyMinutesAndGoHome();

  await press(/^Film Name.*1 h 10 min left/);
  const player = await loadVideo(FILM);

  expect(player).toMatchObject({ positionSec: 30 * MINUTE_SEC, playing: true });
  expect(screen.getByText('30:00')).toBeOnTheScreen();
});

test('acceptance 5: played past 96%, the film leaves Continue Watching', async () => {
  await stopAtThirtyMinutesAndGoHome();

  await press(/^Film Name.*1 h 10 min left/);
  await playTo(await loadVideo(FILM), 96.5 * MINUTE_SEC);
  await leavePlayer();

  await screen.findByRole('heading', { name: 'Recently Added' });
  await waitForAbsence(() => screen.queryByText('Continue Watching'));
});
