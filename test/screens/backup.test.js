import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { FIXTURE_PATH, storeUserData, VIDEO_FILES } from '../support/setUpBackup';
import { setUpApp } from '../support/setUpApp';
import { expectFocus, findControl, press, pressBack, queryControl } from '../support/userActions';

const startApp = setUpApp();
const BACKUP = readFileSync(FIXTURE_PATH);
const DAMAGE_TITLE = 'Snug’s library file is damaged';

const openBackupScreen = async () => {
  await press('Settings');
  await press(/^Backup and restore/);
};

const backUpToDrive = async () => {
  await openBackupScreen();
  await press(/^Back up now/);
  await press(/^USB drive/);
  await press('Use this folder');
};

const chooseBackup = async () => {
  await press(/^Restore a backup/);
  await press(/^USB drive/);
  await press('backup.zip');
};

const startWithBackup = async (content = BACKUP) => {
  const files = Object.fromEntries(VIDEO_FILES.map((name) => [name, 900_000_000]));
  await startApp({ files: { ...files, 'backup.zip': content }, sourceKind: 'video' });
  await openBackupScreen();
  await chooseBackup();
};

describe('backing up', () => {
  test('the file holds the user’s data, and neither the key nor a setting', async () => {
    const { drive } = await startApp({
      files: VIDEO_FILES,
      sourceKind: 'video',
      prepare: async ({ device: { adapters }, services }) => {
        await storeUserData({ database: services.database, appFiles: adapters.appFiles });
        await adapters.network.setConnected(false);
        adapters.secureStore.getItem = async () => 'secret-key';
        await services.settingsStore.setState({ appearance: 'dark' });
      },
    });
    await backUpToDrive();
    await screen.findByText('Backup saved');
    const name = readdirSync(drive.directory).find((entry) => entry.endsWith('.zip'));
    const content = readFileSync(drive.getHostPath(name), 'utf8');
    expect(content).toContain('Leek pie');
    expect(content).not.toMatch(/secret-key|appearance|dark/);
  });

  test('a read-only drive is named as the cause', async () => {
    const { adapters } = await startApp();
    adapters.storage.writeNewFile = () => Promise.reject(new Error('open failed: EROFS'));
    await backUpToDrive();
    expect(await screen.findByText(/^This folder is read-only/)).toBeOnTheScreen();
  });
});

describe('cancelling a backup', () => {
  /** Resolves to the function that lets the drive answer. */
  const cancelBlockedBackup = async () => {
    const device = await startApp();
    const { storage } = device.adapters;
    const { writeNewFile } = storage;
    let releaseDrive;
    const released = new Promise((resolve) => {
      releaseDrive = resolve;
    });
    storage.writeNewFile = jest.fn((...parameters) =>
      released.then(() => writeNewFile(...parameters)),
    );
    await backUpToDrive();
    await waitFor(() => expect(storage.writeNewFile).toHaveBeenCalled());
    await press('Cancel');
    return releaseDrive;
  };

  test('Cancel is busy while the drive has not answered', async () => {
    const releaseDrive = await cancelBlockedBackup();
    expect(await findControl('Cancel')).toBeBusy();
    releaseDrive();
  });

  test('the dialog then closes without a message', async () => {
    const releaseDrive = await cancelBlockedBackup();
    releaseDrive();
    await waitForElementToBeRemoved(() => screen.queryByText('Saving your backup'));
    expect(queryControl('Close')).toBeNull();
  });
});

describe('restoring', () => {
  test('the preview shows the date and the counts', async () => {
    await startWithBackup();
    expect(await screen.findByText(/^Backup from \d+ Jan 2027/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Watch progress.*3$/)).toBeOnTheScreen();
  });

  test('Back in the preview restores nothing', async () => {
    await startWithBackup();
    await findControl('Restore');
    await pressBack();
    await chooseBackup();
    expect(await screen.findByText('Will be restored')).toBeOnTheScreen();
  });

  test('after a restore, the same backup has nothing to offer', async () => {
    await startWithBackup();
    await press('Restore');
    await screen.findByText('Backup restored');
    await press('Close');
    await chooseBackup();
    await screen.findByText(/^This device already has everything/);
    expect(queryControl('Restore')).toBeNull();
  });

  test('an incomplete backup is named as the cause', async () => {
    await startWithBackup(BACKUP.subarray(0, 500));
    expect(await screen.findByText(/^This backup is incomplete/)).toBeOnTheScreen();
  });
});

describe('a damaged database', () => {
  const listDatabaseNames = ({ directory }) =>
    readdirSync(directory).filter((name) => name.endsWith('.db'));

  /** Overwrites the file between the app's launches. */
  const startDamaged = async () => {
    const device = await startApp({ files: VIDEO_FILES, sourceKind: 'video' });
    const { open } = device.adapters.database;
    const filePath = path.join(device.directory, 'snug.db');
    jest.spyOn(device.adapters.database, 'open').mockImplementationOnce(() => {
      const bytes = readFileSync(filePath);
      writeFileSync(filePath, bytes.fill(7));
      return open();
    });
    await device.restart();
    await screen.findByText(DAMAGE_TITLE);
    return { ...device, damagedBytes: readFileSync(filePath) };
  };

  test('Retry has focus, and leaves the file as it is', async () => {
    const device = await startDamaged();
    await expectFocus(device, 'Retry');
    await press('Retry');
    await screen.findByText(DAMAGE_TITLE);
    expect(listDatabaseNames(device)).toEqual(['snug.db']);
  });

  test('Start afresh keeps the damaged file under another name', async () => {
    const device = await startDamaged();
    await press('Start afresh');
    await findControl('Add a media folder');
    const name = listDatabaseNames(device).find((entry) => entry.startsWith('snug-damaged-'));
    expect(readFileSync(path.join(device.directory, name)).equals(device.damagedBytes)).toBe(true);
  });

  test('Restore a backup opens the backup screen on a new library', async () => {
    await startDamaged();
    await press('Restore a backup');
    expect(await findControl(/^Back up now/)).toBeOnTheScreen();
  });

  test('damage that a later statement finds is reported too', async () => {
    const device = await startApp();
    const { open } = device.adapters.database;
    jest.spyOn(device.adapters.database, 'open').mockImplementationOnce(async () => ({
      ...(await open()),
      getAll: () => Promise.reject(new Error('database disk image is malformed')),
    }));
    await device.restart();
    await press('Start afresh');
    expect(await findControl('Add a media folder')).toBeOnTheScreen();
  });
});
