import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readBackup } from '../../../services/backup/readBackup';
import { restoreBackup } from '../../../services/backup/restoreBackup';
import { mapValues } from '../../../utils/mapValues';
import { UserFacingError } from '../../../utils/UserFacingError';
import { FIXTURE_PATH, saveInGame, saveState, setUpBackup } from '../../support/setUpBackup';

const install = setUpBackup();
const BACKUP = readFileSync(FIXTURE_PATH);
const ENTRIES = unzipSync(BACKUP);

const encodeJson = (value) => strToU8(JSON.stringify(value));

const replaceText = (text, newText) =>
  Buffer.from(BACKUP.toString('latin1').replace(text, newText), 'latin1');

/** Returns the fixture with `change(records)` applied and a checksum that matches. */
const changeRecords = (change) => {
  const records = JSON.parse(strFromU8(ENTRIES['records.json']));
  change(records);
  const bytes = encodeJson(records);
  const recordsSha256 = createHash('sha256').update(bytes).digest('hex');
  const header = encodeJson({ version: 1, recordsSha256 });
  return zipSync({ ...ENTRIES, 'snug-backup.json': header, 'records.json': bytes });
};

const overstateEntrySize = () => {
  const bytes = Buffer.from(BACKUP);
  bytes.writeUInt32LE(65_000_000, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
};

const listAppFiles = ({ appFiles }) =>
  readdirSync(appFiles.resolveHostPath(''), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => `${entry.parentPath}/${entry.name}`);

/** The installation's own saves are older than the fixture's, so a restore replaces them. */
const installWithOldSaves = async () => {
  const snug = await install();
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2020, 0));
  await saveInGame(snug, 'own save');
  await saveState(snug, 1, 'own state');
  return snug;
};

test.each([
  ['an empty file', 'notBackup', () => ''],
  ['a text file', 'notBackup', () => 'Shopping: leeks'.repeat(20)],
  ['a zipped game', 'notBackup', () => zipSync({ 'game.sfc': new Uint8Array(100) })],
  ['half of a backup', 'truncated', () => BACKUP.subarray(0, BACKUP.length / 2)],
  ['a changed record', 'damaged', () => replaceText('Butter', 'Batter')],
  ['a changed thumbnail', 'damaged', () => replaceText('picture of', 'pictures f')],
  ['a missing title', 'damaged', () => changeRecords((records) => records.titles.pop())],
  ['a missing list', 'damaged', () => changeRecords((records) => delete records.fridge)],
  ['a newer format', 'tooNew', () => zipSync({ 'snug-backup.json': encodeJson({ version: 2 }) })],
  ['a file over 2 GB', 'tooLarge', () => 2_000_000_001],
  ['an entry over 64 MB', 'tooLarge', overstateEntrySize],
  [
    'a station that is a local file',
    'damaged',
    () => changeRecords(({ stations }) => Object.assign(stations[0], { streamUrl: 'file:///a' })),
  ],
  [
    'a recipe image on another host',
    'damaged',
    () =>
      changeRecords(({ recipes }) => Object.assign(recipes[0], { thumbUrl: 'https://a.example/' })),
  ],
])('%s is refused as %s, and changes nothing', async (_, reason, createContent) => {
  const snug = await installWithOldSaves();
  const before = [await snug.readUserData(), listAppFiles(snug)];
  await expect(snug.restore(createContent())).rejects.toMatchObject({
    messageKey: `backup.errors.${reason}`,
  });
  expect([await snug.readUserData(), listAppFiles(snug)]).toEqual(before);
});

test('thousands of records with multi-byte characters read back unchanged', async () => {
  const snug = await install();
  const fridge = Array.from({ length: 2500 }, (_, index) => `${'🧀'.repeat(100)} ${index}`);
  const bytes = changeRecords((records) => Object.assign(records, { fridge }));
  const { records } = await readBackup(snug, await snug.receiveFile(bytes));
  expect(records.fridge).toEqual(fridge);
});

test('reading a backup stops when it is cancelled', async () => {
  const snug = await install();
  const controller = new AbortController();
  const reading = readBackup(snug, await snug.receiveFile(BACKUP), controller.signal);
  controller.abort();
  await expect(reading).rejects.toThrow('aborted');
});

test('a backup on a drive that was unplugged is refused as unreadable', async () => {
  const snug = await install();
  const location = await snug.receiveFile(BACKUP);
  await snug.drive.unmount();
  await expect(restoreBackup(snug, location)).rejects.toMatchObject({
    messageKey: 'backup.errors.readFailed',
  });
});

test('a backup that was extracted and compressed again, in a directory, restores', async () => {
  const snug = await install();
  await snug.restore(zipSync({ 'Snug backup': ENTRIES }));
  expect((await snug.readUserData()).states).toMatchObject([{ text: 'castle' }]);
});

test('neither an entry name nor a game id places a file outside the saves', async () => {
  const snug = await install();
  const entries = unzipSync(
    changeRecords(({ states }) => Object.assign(states[0], { gameId: '../../cores' })),
  );
  await snug.restore(zipSync({ ...entries, '../outside.txt': strToU8('text') }));
  const savesDirectory = snug.appFiles.resolveHostPath('saves/');
  expect(listAppFiles(snug).map((path) => path.startsWith(savesDirectory))).toEqual(
    Array(4).fill(true),
  );
});

test('with any one byte changed, a backup reads the same or is refused with a message', async () => {
  const snug = await install();
  const { records } = await readBackup(snug, await snug.receiveFile(BACKUP));
  const property = fc.asyncProperty(fc.nat(BACKUP.length - 1), fc.nat(255), async (index, byte) => {
    const bytes = Buffer.from(BACKUP).fill(byte, index, index + 1);
    const outcome = await readBackup(snug, await snug.receiveFile(bytes)).catch((error) => error);
    expect([records, true]).toContainEqual(outcome.records ?? outcome instanceof UserFacingError);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a restore that is cancelled part-way changes nothing', async () => {
  const snug = await installWithOldSaves();
  const before = [await snug.readUserData(), listAppFiles(snug)];
  const controller = new AbortController();
  const onProgress = (progress) => progress > 0 && controller.abort();
  await expect(
    restoreBackup(snug, await snug.receiveFile(BACKUP), { signal: controller.signal, onProgress }),
  ).rejects.toThrow('aborted');
  expect([await snug.readUserData(), listAppFiles(snug)]).toEqual(before);
});

/** Returns a context in which write number `writeIndex`, and every one after it, never happens. */
const killAtWrite = ({ appFiles, database, storage }, writeIndex) => {
  let writeCount = 0;
  const guard =
    (write) =>
    async (...parameters) => {
      writeCount += 1;
      if (writeCount > writeIndex) {
        throw new Error('Killed');
      }
      return write(...parameters);
    };
  const { writeBytes, remove } = appFiles;
  return {
    storage,
    appFiles: { ...appFiles, ...mapValues({ writeBytes, remove }, guard) },
    database: {
      ...database,
      write: (tables, task) =>
        database.write(tables, (transaction) =>
          task({ ...transaction, run: guard(transaction.run) }),
        ),
    },
  };
};

test('a process killed at each write changes nothing, and the next restore completes', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const [snug, reference] = [await installWithOldSaves(), await installWithOldSaves()];
  await reference.restore(BACKUP);
  const before = await snug.readUserData();
  const location = await snug.receiveFile(BACKUP);

  const isKilled = (writeIndex) =>
    restoreBackup(killAtWrite(snug, writeIndex), location).then(
      () => false,
      (error) => error.message === 'Killed',
    );
  let writeIndex = 0;
  for (; await isKilled(writeIndex); writeIndex += 1) {
    expect(await snug.readUserData()).toEqual(before);
  }
  expect(writeIndex).toBeGreaterThan(20);
  expect(await snug.readUserData()).toEqual(await reference.readUserData());
});
