import { screen, waitFor } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { setUpApp } from '../../support/setUpApp';
import { findControl, press } from '../../support/userActions';

const startApp = setUpApp();

// Extraction starts a process.
const EXTRACTION_WAIT = { timeout: 30_000 };
const NES_CORE_NAME = 'fceumm-legacy-wasm.data';

const readCore = (fileName) =>
  readFileSync(`node_modules/@emulatorjs/core-${fileName.split('-')[0]}/${fileName}`);
const NES_CORE = readCore(NES_CORE_NAME);
// An archive ignores trailing bytes, but its hash does not.
const MODIFIED_CORE = Buffer.concat([NES_CORE, Buffer.from('modified')]);

const openCoreManager = async (files) => {
  const device = await startApp({ files });
  await press('Games');
  await press('Core Manager');
  return device;
};

const pickFromDrive = async (openerName, ...names) => {
  for (const name of [openerName, /^USB drive/, ...names]) {
    await press(name);
  }
};

const findText = (text) => screen.findByText(text, {}, EXTRACTION_WAIT);

const addNesCore = async () => {
  await pickFromDrive('Add cores', NES_CORE_NAME);
  await findText('1 core added');
  await press('Done');
};

const getStoredBytes = (device) => device.adapters.appFiles.getSizeBytes('cores');

test('a directory adds the best core for each system, and reports the rest', async () => {
  await openCoreManager({
    [`Download/data/cores/${NES_CORE_NAME}`]: NES_CORE,
    'Download/data/cores/fceumm-wasm.data': 10,
    'Download/data/cores/mgba-wasm.data': 10,
    'Download/data/cores/snes9x-legacy-wasm.data': NES_CORE.subarray(0, 1000),
  });
  await pickFromDrive('Add cores', 'Download', 'Use this folder');

  expect(await findText('1 core added')).toBeTruthy();
  expect(screen.getByText(/damaged or incomplete/)).toBeTruthy();
  expect(screen.getByText(/^Skipped 2 other files/)).toBeTruthy();
  await press('Done');
  expect(await findControl(/^NES.*fceumm.*Ready/)).toBeTruthy();
  expect(await findControl(/^SNES.*Missing/)).toBeTruthy();
});

test('a directory without cores says which files to look for', async () => {
  await openCoreManager({ 'Photos/a.jpg': 10 });
  await pickFromDrive('Add cores', 'Photos', 'Use this folder');

  expect(await findText(/There are no cores in “Photos”/)).toBeTruthy();
});

test.each([
  ['snes9x_libretro_android.so', 30_000_000, /RetroArch on Android/],
  ['fceumm-thread-wasm.data', readCore('fceumm-thread-wasm.data'), /threaded build.*fceumm-legacy/],
  ['huge.data', 700_000_000, /huge.data is too large/],
])('%s is refused with its cause', async (fileName, content, message) => {
  await openCoreManager({ [fileName]: content });
  await pickFromDrive('Add cores', fileName);

  expect(await findText(message)).toBeTruthy();
});

test('an unsupported WebView is named', async () => {
  const device = await openCoreManager({ [NES_CORE_NAME]: NES_CORE });
  device.gamePage.failCommand('extractCore', 'unsupportedWebView', { feature: 'WebGL' });
  await pickFromDrive('Add cores', NES_CORE_NAME);

  expect(await findText(/needs WebGL.*Update Android System WebView/)).toBeTruthy();
});

describe('an unknown core', () => {
  const answerConsent = async (answer) => {
    const device = await openCoreManager({ [NES_CORE_NAME]: MODIFIED_CORE });
    await pickFromDrive('Add cores', NES_CORE_NAME);
    await findText('Trust this core?');
    await press(answer);
    await press('Done');
    return device;
  };

  test('is not stored without consent', async () => {
    const device = await answerConsent('Cancel');

    expect(await findControl(/^NES.*Missing/)).toBeTruthy();
    expect(await getStoredBytes(device)).toBe(0);
  });

  test('is added with consent, and marked', async () => {
    await answerConsent('Trust and add');

    expect(await findControl(/^NES.*Unverified/)).toBeTruthy();
  });
});

test('a replacement that cannot be stored keeps the old core', async () => {
  const device = await openCoreManager({
    [NES_CORE_NAME]: NES_CORE,
    'fceumm-wasm.data': readCore('fceumm-wasm.data'),
  });
  await addNesCore();
  const storedBytes = await getStoredBytes(device);
  const { writeBytes } = device.adapters.appFiles;
  device.adapters.appFiles.writeBytes = (path, bytes) =>
    path.endsWith('.wasm') ? Promise.reject(new Error('ENOSPC')) : writeBytes(path, bytes);
  await pickFromDrive('Add cores', 'fceumm-wasm.data');
  await findText(/out of storage/);
  await press('Done');

  expect(await findControl(/^NES.*Ready/)).toBeTruthy();
  expect(await getStoredBytes(device)).toBe(storedBytes);
});

test('removing a core deletes its files', async () => {
  const device = await openCoreManager({ [NES_CORE_NAME]: NES_CORE });
  await addNesCore();
  await press(/^NES.*Ready/);
  await press('Remove core');
  await press('Remove');

  expect(await findControl(/^NES.*Missing/)).toBeTruthy();
  await waitFor(async () => expect(await getStoredBytes(device)).toBe(0));
});

test('a BIOS is stored under a name that the core knows', async () => {
  await openCoreManager({ 'SCPH-1001.BIN': 512 * 1024 });
  await pickFromDrive(/^PS1 BIOS/, 'SCPH-1001.BIN');

  expect(await findControl(/^PS1 BIOS.*scph1001\.bin.*Ready/)).toBeTruthy();
});

test('a file of another size is refused as a BIOS', async () => {
  await openCoreManager({ 'ps2.bin': 4 * 1024 * 1024 });
  await pickFromDrive(/^PS1 BIOS/, 'ps2.bin');

  expect(await screen.findByText(/ps2.bin isn’t a PS1 BIOS/)).toBeTruthy();
});
