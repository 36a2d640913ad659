import '../../support/native/installNativeModules';

import { openInOtherApp } from '../../../device/storage/openInOtherApp';
import { DOWNLOADS_AUTHORITY, grantDocumentUri } from '../../support/native/documentProviders';
import { fakeDevice, writeDeviceFile } from '../../support/native/fakeDevice';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FILM = '/storage/1A2B-3C4D/Film [4K] #1 100%.mkv';

beforeEach(() => {
  writeDeviceFile(FILM);
  fakeDevice.activitiesByAction = { [ACTION_VIEW]: () => {} };
});

test('a file on a USB drive is sent as a content URI with a read grant', async () => {
  await openInOtherApp(FILM, 'video/*');
  expect(fakeDevice.startedIntents).toEqual([
    {
      action: ACTION_VIEW,
      data: 'content://app.snug.hub.FileSystemFileProvider/storage/1A2B-3C4D/Film%20%5B4K%5D%20%231%20100%25.mkv',
      type: 'video/*',
      flags: 1,
    },
  ]);
});

test('a picked document is sent with its own URI', async () => {
  const uri = grantDocumentUri(DOWNLOADS_AUTHORITY, FILM);
  await openInOtherApp(uri, 'video/*');
  expect(fakeDevice.startedIntents).toMatchObject([{ data: uri }]);
});

test('rejects with a message for the user when no app opens the file', async () => {
  fakeDevice.activitiesByAction = {};
  await expect(openInOtherApp(FILM, 'video/*')).rejects.toMatchObject({
    messageKey: 'device.errors.noAppForFile',
  });
});

test('rejects with a message for the user when the file is missing', async () => {
  await expect(openInOtherApp('/storage/1A2B-3C4D/Gone.mkv', 'video/*')).rejects.toMatchObject({
    messageKey: 'device.errors.fileMissing',
  });
});

test('a double press opens the other app once, without an error', async () => {
  await Promise.all([openInOtherApp(FILM, 'video/*'), openInOtherApp(FILM, 'video/*')]);
  expect(fakeDevice.startedIntents).toHaveLength(1);
});
