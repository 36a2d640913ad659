import '../../support/native/installNativeModules';

import { pickDirectory, pickFile } from '../../../device/storage/pickers';
import {
  DOWNLOADS_AUTHORITY,
  EXTERNAL_STORAGE_AUTHORITY,
  grantDocumentUri,
  grantTreeUri,
} from '../../support/native/documentProviders';
import {
  createDeviceDirectory,
  fakeDevice,
  writeDeviceFile,
} from '../../support/native/fakeDevice';

const setPickerResult = (uri) => {
  fakeDevice.activitiesByAction = {
    'android.intent.action.OPEN_DOCUMENT': () => uri,
    'android.intent.action.OPEN_DOCUMENT_TREE': () => uri,
  };
};

test.each([EXTERNAL_STORAGE_AUTHORITY, DOWNLOADS_AUTHORITY])(
  'pickDirectory returns the granted URI and the display name from %s',
  async (authority) => {
    const path = '/storage/1A2B-3C4D/Video/Films [4K] 100%';
    createDeviceDirectory(path);
    const uri = grantTreeUri(authority, path);
    setPickerResult(uri);
    expect(await pickDirectory()).toEqual({ location: uri, name: 'Films [4K] 100%' });
  },
);

test('pickFile returns the document itself, not a copy', async () => {
  writeDeviceFile('/downloads/core.zip', 'core');
  const uri = grantDocumentUri(DOWNLOADS_AUTHORITY, '/downloads/core.zip');
  setPickerResult(uri);
  expect(await pickFile()).toEqual({ location: uri, name: 'core.zip', sizeBytes: 4 });
});

describe.each(Object.entries({ pickDirectory, pickFile }))('%s', (_, openPicker) => {
  test('returns null on cancel', async () => {
    setPickerResult(null);
    expect(await openPicker()).toBeNull();
  });

  test('rejects with a message for the user when the device has no picker', async () => {
    await expect(openPicker()).rejects.toMatchObject({
      messageKey: 'device.errors.pickerUnavailable',
    });
  });
});
