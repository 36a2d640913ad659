import { symlink } from 'node:fs/promises';

import { listDirectoryFiles } from '../../../database/sourceFileRepository';
import { getSource } from '../../../database/sourceRepository';
import { setUpLibrary } from '../../support/setUpLibrary';

const library = setUpLibrary();

const MANY_FILMS = Array.from(
  { length: 300 },
  (_, index) => `Film ${index}/Film.N${index}.2019.mkv`,
);

/** Calls `onListing(location)` before each listing. A value that it returns replaces the listing. */
const interceptListings = (onListing) => {
  const { listDirectory } = library.storage;
  library.storage.listDirectory = async (location) =>
    (await onListing(location)) ?? listDirectory(location);
};

const runOnFirstProgress = (action) => {
  const unsubscribe = library.service.scanStore.subscribe(({ fileCountsBySourceId }) => {
    if (Object.values(fileCountsBySourceId).some((fileCount) => fileCount > 0)) {
      unsubscribe();
      action();
    }
  });
};

const rescan = (source) => library.service.scanSource(source.id);

test('a scan records its outcome, file count and time', async () => {
  await library.drive.writeFiles(['Alpha.2019.mkv', 'Alpha.2019.srt', 'Deep/Er/Beta.2020.mp4']);
  const source = await library.addSource(library.drive.location);

  expect(await rescan(source)).toEqual({ outcome: 'completed', fileCount: 2 });
  expect(await getSource(library.database, source.id)).toMatchObject({
    status: 'idle',
    fileCount: 2,
    lastScanAt: expect.any(Number),
  });
});

test('a directory without files completes with none', async () => {
  const source = await library.addSource(library.drive.location);
  expect(await rescan(source)).toEqual({ outcome: 'completed', fileCount: 0 });
});

test('companion files are recorded by directory with their locations', async () => {
  const source = await library.scanFiles(['A/A.2019.mkv', 'A/a.srt', 'A/._a.srt', 'A/notes.txt']);
  expect(await listDirectoryFiles(library.database, source.id, 'A/')).toMatchObject([
    { name: 'A.2019.mkv', role: 'primary' },
    { name: 'a.srt', role: 'companion', location: `${library.drive.location}/A/a.srt` },
  ]);
});

test('system, trash and .nomedia directories are skipped', async () => {
  await library.scanFiles([
    'Kept.2019.mkv',
    '$RECYCLE.BIN/Deleted.2019.mkv',
    '.Trashes/Trashed.2019.mkv',
    'Private/.nomedia',
    'Private/Inner/Secret.2019.mkv',
  ]);
  expect(await library.listTitleNames()).toEqual(['Kept']);
});

test('a source whose own directory holds .nomedia is scanned', async () => {
  await library.scanFiles(['.nomedia', 'Kept.2019.mkv']);
  expect(await library.listTitleNames()).toEqual(['Kept']);
});

test('links to ancestors add no files', async () => {
  await library.drive.writeFiles(['Home/clip.mp4']);
  await symlink(library.drive.directory, library.drive.getHostPath('Home/root'));
  await symlink(library.drive.getHostPath('Home'), library.drive.getHostPath('Home/self'));
  const source = await library.addSource(library.drive.location);
  expect(await rescan(source)).toEqual({ outcome: 'completed', fileCount: 1 });
});

test('an unchanged rescan passes no file to the handler', async () => {
  const source = await library.scanFiles(['Alpha.2019.mkv', 'Alpha.2019.nfo']);
  const prepareBatch = jest.spyOn(library.handlers.video, 'prepareBatch');
  await rescan(source);
  expect(prepareBatch).not.toHaveBeenCalled();
});

test('a rescan passes only new and changed files to the handler', async () => {
  await library.scanFiles(['Alpha.2019.mkv', 'Alpha.2019.nfo']);
  const prepareBatch = jest.spyOn(library.handlers.video, 'prepareBatch');
  await library.scanFiles(['Alpha.2019.nfo', 'Beta.2019.mkv']);
  expect(prepareBatch.mock.calls[0][0].map(({ name }) => name).sort()).toEqual([
    'Alpha.2019.nfo',
    'Beta.2019.mkv',
  ]);
});

test('a deleted file is hidden', async () => {
  const source = await library.scanFiles(['Alpha.2019.mkv', 'Old/Beta.2019.mkv']);
  await library.drive.removeFile('Old');
  await rescan(source);
  expect(await library.listTitleNames()).toEqual(['Alpha']);
});

test.each([
  ['fails', () => Promise.reject(new Error('EACCES'))],
  ['is empty', () => []],
])('files below a directory whose listing %s stay listed', async (_description, listLocked) => {
  await library.scanFiles(['Locked/Inner/Alpha.2019.mkv', 'Locked 2/Beta.2019.mkv']);
  await library.drive.removeFile('Locked 2');
  interceptListings((location) => (location.endsWith('/Locked') ? listLocked() : null));
  await library.scanFiles(['Gamma.2019.mkv']);
  expect(await library.listTitleNames()).toEqual(['Alpha', 'Gamma']);
});

test('a drive pulled during a scan hides nothing', async () => {
  const source = await library.scanFiles(MANY_FILMS);
  runOnFirstProgress(library.drive.unmount);

  expect(await rescan(source)).toEqual({ outcome: 'unreachable', fileCount: MANY_FILMS.length });
  expect(await library.listTitles()).toHaveLength(MANY_FILMS.length);
});

test('titles appear while a scan runs', async () => {
  let titlesDuringScan;
  runOnFirstProgress(() => {
    titlesDuringScan = library.listTitles();
  });
  await library.scanFiles(MANY_FILMS);

  const { length } = await titlesDuringScan;
  expect(length).toBeGreaterThan(0);
  expect(length).toBeLessThan(MANY_FILMS.length);
});

test('the store holds a count only while its scan runs', async () => {
  await library.drive.writeFiles(['Alpha.2019.mkv']);
  const source = await library.addSource(library.drive.location);
  const states = [];
  library.service.scanStore.subscribe((state) => states.push(state.fileCountsBySourceId));
  await rescan(source);
  expect(states).toEqual([{ [source.id]: 0 }, { [source.id]: 1 }, {}]);
});

test('a cancelled rescan hides nothing and leaves the source idle', async () => {
  const source = await library.scanFiles(MANY_FILMS);
  runOnFirstProgress(() => library.service.cancelScan(source.id));

  expect(await rescan(source)).toEqual({ outcome: 'cancelled', fileCount: MANY_FILMS.length });
  expect(await getSource(library.database, source.id)).toMatchObject({ status: 'idle' });
});

test('a second call joins the running scan', async () => {
  const source = await library.addSource(library.drive.location);
  library.handlers.video.onScanCompleted = jest.fn();
  await Promise.all([rescan(source), rescan(source)]);
  expect(library.handlers.video.onScanCompleted).toHaveBeenCalledTimes(1);
});

test('the scan after a failed write completes the work', async () => {
  jest.spyOn(library.handlers.video, 'writeBatch').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(library.scanFiles(['Alpha.2019.mkv'])).rejects.toThrow('SQLITE_FULL');
  await library.service.scanAllSources();
  expect(await library.listTitleNames()).toEqual(['Alpha']);
});

test('stop ends a running scan', async () => {
  await library.drive.writeFiles(['Alpha.2019.mkv']);
  const result = rescan(await library.addSource(library.drive.location));
  await library.service.stop();
  expect(await result).toMatchObject({ outcome: 'cancelled' });
});
