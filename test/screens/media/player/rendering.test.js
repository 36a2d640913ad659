import { screen } from '@testing-library/react-native';

import PlayerTitle from '../../../../screens/media/player/PlayerTitle';
import { createAudioService } from '../../../../services/audio/createAudioService';
import {
  loadVideo,
  openTitleAndPlay,
  playTo,
  installFakeTimers,
} from '../../../support/playerActions';
import { setUpApp } from '../../../support/setUpApp';
import { pressKey } from '../../../support/userActions';

// Both keep their behaviour, and are only observed.
jest.mock('../../../../screens/media/player/PlayerTitle', () =>
  jest.fn(jest.requireActual('../../../../screens/media/player/PlayerTitle').default),
);
jest.mock('../../../../services/audio/createAudioService', () => {
  const actual = jest.requireActual('../../../../services/audio/createAudioService');
  return { ...actual, createAudioService: jest.fn(actual.createAudioService) };
});

const startApp = setUpApp();

describe('a playing film', () => {
  beforeEach(() => startApp({ files: ['Film.Name.2019.mkv'], sourceKind: 'video' }));
  afterEach(() => jest.useRealTimers());

  test('has paused the music', async () => {
    const pause = jest.spyOn(createAudioService.mock.results.at(-1).value, 'pause');

    await openTitleAndPlay(/^Film Name/);
    await loadVideo();

    expect(pause).toHaveBeenCalledTimes(1);
  });

  test('renders the timeline on each tick, and not the controls around it', async () => {
    await openTitleAndPlay(/^Film Name/);
    const player = await loadVideo();
    installFakeTimers();
    await pressKey('down');
    const renderCount = PlayerTitle.mock.calls.length;

    for (let positionSec = 1; positionSec <= 25; positionSec += 1) {
      await playTo(player, positionSec);
    }

    expect(screen.getByText('0:25')).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(PlayerTitle).toHaveBeenCalledTimes(renderCount);
  });
});
