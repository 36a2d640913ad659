import { act, screen } from '@testing-library/react-native';

import {
  findLoadingPlayer,
  loadVideo,
  openTitleAndPlay,
  playTo,
} from '../../../support/playerActions';
import { setUpApp } from '../../../support/setUpApp';
import { press, pressKey } from '../../../support/userActions';

const startApp = setUpApp();

const FILE_NAME = 'Film.Name.2019.mkv';
const SOURCE_ERROR = 'Source error None of the available extractors could read the stream.';
const DECODER_ERROR = 'MediaCodecVideoRenderer error Decoder init failed: OMX.amlogic.hevc';

const openFilm = async () => {
  const testDevice = await startApp({
    files: [FILE_NAME, 'Other.2020.mkv'],
    sourceKind: 'video',
    prepare: ({ device }) => {
      device.adapters.storage.openInOtherApp = jest.fn(async () => {});
    },
  });
  await openTitleAndPlay(/^Film Name/);
  return testDevice;
};

const failLoading = async (reason) => {
  const player = await findLoadingPlayer();
  await act(async () => player.fail(reason));
};

test.each([
  ['This video cannot be played', SOURCE_ERROR, () => {}],
  ['This format is not supported', DECODER_ERROR, () => {}],
  ['File not found', SOURCE_ERROR, (drive) => drive.removeFile(FILE_NAME)],
  ['Drive not found', SOURCE_ERROR, (drive) => drive.unmount()],
])('a failure is explained as "%s"', async (title, reason, changeDrive) => {
  const { drive } = await openFilm();

  await changeDrive(drive);
  await failLoading(reason);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('Retry continues where the drive was pulled, also under a new mount point', async () => {
  const { adapters, drive } = await openFilm();
  const getUri = jest.spyOn(adapters.storage, 'getUri');
  const player = await loadVideo();
  await playTo(player, 1800);
  await drive.unmount();
  await act(async () => player.fail(SOURCE_ERROR));
  await screen.findByText('Drive not found');

  await drive.mount('/storage/BBBB-2222');
  await press('Retry');

  expect(await loadVideo()).toMatchObject({ positionSec: 1800, playing: true });
  expect(getUri).toHaveBeenLastCalledWith(`/storage/BBBB-2222/${FILE_NAME}`);
});

test('a failed file can be opened in another player', async () => {
  const { adapters, drive } = await openFilm();
  await failLoading(DECODER_ERROR);

  await press('Open in another player');

  expect(adapters.storage.openInOtherApp.mock.calls).toEqual([
    [`${drive.location}/${FILE_NAME}`, 'video/*'],
  ]);
});

test('the menu pauses the film and opens it in another player', async () => {
  const { adapters } = await openFilm();
  const player = await loadVideo();

  await pressKey('up');
  await press(/^Open in another player/);

  expect(player.playing).toBe(false);
  expect(adapters.storage.openInOtherApp).toHaveBeenCalledTimes(1);
});

test('a picture that the device cannot decode points to another player', async () => {
  await openFilm();
  await loadVideo({ videoTracks: [{ id: '1', isSupported: false }] });
  expect(await screen.findByText(/^No picture\?/)).toBeOnTheScreen();
});
