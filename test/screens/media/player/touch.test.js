import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  loadVideo,
  openTitleAndPlay,
  playTo,
  installFakeTimers,
} from '../../../support/playerActions';
import { setUpApp } from '../../../support/setUpApp';
import { press } from '../../../support/userActions';

const startApp = setUpApp();

/** Resolves to the native player at 10:00, with the controls hidden and the clock stopped. */
const playFilm = async () => {
  await startApp({ layout: 'phone', files: ['Film.Name.2019.mkv'], sourceKind: 'video' });
  await openTitleAndPlay(/^Film Name/);
  const player = await loadVideo();
  await playTo(player, 600);
  await press('Hide controls');
  installFakeTimers();
  return player;
};

const tapZone = (testId) => act(async () => screen.getByTestId(testId).props.onResponderRelease());

describe('touch', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['seek-forward-zone', 2, 610],
    ['seek-forward-zone', 4, 630],
    ['seek-back-zone', 2, 590],
  ])('%s tapped %d times seeks to %d s', async (testId, tapCount, positionSec) => {
    const player = await playFilm();
    for (let index = 0; index < tapCount; index += 1) {
      await tapZone(testId);
    }
    expect(player.positionSec).toBe(positionSec);
  });

  test('one tap at the side shows the controls and does not seek', async () => {
    const player = await playFilm();

    await tapZone('seek-forward-zone');
    await advanceTime(300);

    expect(screen.getByRole('slider')).toBeOnTheScreen();
    expect(player.positionSec).toBe(600);
  });

  test('the controls stay during a slow drag, which seeks on release', async () => {
    const player = await playFilm();
    await press('Show controls');
    const seekBar = screen.getByRole('slider');
    fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width: 100 } } });

    await act(async () =>
      seekBar.props.onResponderGrant({ nativeEvent: { pageX: 10, locationX: 10 } }),
    );
    await advanceTime(10_000);
    await act(async () =>
      screen.getByRole('slider').props.onResponderRelease({ nativeEvent: { pageX: 50 } }),
    );

    expect(player.positionSec).toBe(3000);
  });
});
