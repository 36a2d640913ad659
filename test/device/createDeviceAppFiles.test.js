import '../support/native/installNativeModules';

import * as fs from 'node:fs';

import { createDeviceAppFiles } from '../../device/createDeviceAppFiles';
import { DOWNLOADS_AUTHORITY, grantDocumentUri } from '../support/native/documentProviders';
import {
  fakeDevice,
  FILES_DIRECTORY,
  getHostPath,
  writeDeviceFile,
} from '../support/native/fakeDevice';

const TEMPORARY_DIRECTORY = `${FILES_DIRECTORY}/temporary-files`;

const listTemporaryFiles = () => fs.readdirSync(getHostPath(TEMPORARY_DIRECTORY));

describe('when the disk fills during a write', () => {
  let appFiles;
  let writeError;

  beforeEach(async () => {
    appFiles = createDeviceAppFiles();
    await appFiles.writeBytes('1.state', Uint8Array.of(1, 2, 3));
    fakeDevice.freeBytes = 2;
    writeError = await appFiles
      .writeBytes('1.state', Uint8Array.of(7, 8, 9))
      .catch((error) => error);
  });

  test('the error names the cause', () => {
    expect(writeError).toMatchObject({ messageKey: 'device.errors.storageFull' });
  });

  test('the previous content remains', async () => {
    expect(await appFiles.readBytes('1.state')).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('the partial file is removed', () => {
    expect(listTemporaryFiles()).toEqual([]);
  });
});

test('a temporary file of an earlier process is removed', async () => {
  writeDeviceFile(`${TEMPORARY_DIRECTORY}/partial`, 'half a disc image');
  await createDeviceAppFiles().writeBytes('file', Uint8Array.of(1));
  expect(listTemporaryFiles()).toEqual([]);
});

test('copyFromStorage copies a picked document', async () => {
  writeDeviceFile('/downloads/core.wasm', Uint8Array.of(0, 97));
  const appFiles = createDeviceAppFiles();
  await appFiles.copyFromStorage(
    grantDocumentUri(DOWNLOADS_AUTHORITY, '/downloads/core.wasm'),
    'core',
  );
  expect(await appFiles.readBytes('core')).toEqual(Uint8Array.of(0, 97));
});
