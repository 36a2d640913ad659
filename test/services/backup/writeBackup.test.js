import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { writeBackup } from '../../../services/backup/writeBackup';
import { getSaveDirectory } from '../../../services/games/saves/saveFiles';
import { GAME_ID, installWithUserData, saveState, setUpBackup } from '../../support/setUpBackup';

const install = setUpBackup();

const listDriveFiles = ({ drive }) =>
  readdirSync(drive.directory).filter((name) => name.includes('.'));

// Entries are not compressed, so anything that the backup holds is in its bytes.
test.each(['Text from TMDB', '/storage/', 'saves/'])('a backup does not hold %p', async (text) => {
  const snug = await installWithUserData(install);
  const backup = await snug.backUp();
  expect([backup.includes('Leek pie'), backup.includes(text)]).toEqual([true, false]);
});

test('a second backup in the same minute gets another name', async () => {
  const snug = await install();
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 10, 20, 41).getTime());
  await writeBackup(snug, snug.drive.location);
  await writeBackup(snug, snug.drive.location);
  expect(listDriveFiles(snug)).toEqual([
    'Snug backup 2027-01-10 20.41 (2).zip',
    'Snug backup 2027-01-10 20.41.zip',
  ]);
});

test('a state of many chunks that holds zip signatures returns unchanged', async () => {
  const [snug, otherSnug] = [await install(), await install()];
  const text = `PK\x07\x08PK\x03\x04PK\x05\x06${randomBytes(600_000).toString('hex')}`;
  await saveState(snug, 1, text);
  await otherSnug.restore(await snug.backUp());
  expect((await otherSnug.readUserData()).states[0].text === text).toBe(true);
});

test('a save whose file is missing is left out', async () => {
  const [snug, otherSnug] = [await installWithUserData(install), await install()];
  await snug.appFiles.remove(`${getSaveDirectory(GAME_ID)}/slot-1`);
  expect(await otherSnug.restore(await snug.backUp())).toMatchObject({
    states: 0,
    batterySaves: 1,
  });
});

test('a cancelled backup leaves no file', async () => {
  const snug = await installWithUserData(install);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(writeBackup(snug, snug.drive.location, options)).rejects.toThrow('aborted');
  expect(listDriveFiles(snug)).toEqual([]);
});

test('saves that a restore would refuse are not written', async () => {
  const snug = await installWithUserData(install);
  jest.spyOn(snug.appFiles, 'getSizeBytes').mockResolvedValue(65_000_000);
  await expect(snug.backUp()).rejects.toMatchObject({ messageKey: 'backup.errors.tooMuchData' });
});

test.each([
  ['open failed: EROFS (Read-only file system)', 'readOnly'],
  ['open failed: EACCES (Permission denied)', 'readOnly'],
  ['write failed: ENOSPC (No space left on device)', 'noSpace'],
  ['write failed: EIO (I/O error)', 'writeFailed'],
])('the error %p is reported as %s', async (message, reason) => {
  const snug = await install();
  jest.spyOn(snug.storage, 'writeNewFile').mockRejectedValue(new Error(message));
  await expect(snug.backUp()).rejects.toMatchObject({ messageKey: `backup.errors.${reason}` });
});
