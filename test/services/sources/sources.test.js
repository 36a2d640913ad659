import { savePosition } from '../../../database/playbackRepository';
import { listSources, setSourceStatus } from '../../../database/sourceRepository';
import { applySidecars } from '../../../services/media/applySidecars';
import { createVideoScanHandler } from '../../../services/media/createVideoScanHandler';
import { setUpLibrary } from '../../support/setUpLibrary';

const library = setUpLibrary(() => ({
  video: createVideoScanHandler({ onScanCompleted: applySidecars }),
}));

const OTHER_LOCATION = '/storage/BBBB-BBBB';
const FILM_PATH = 'Films/clip.mp4';
const PICKED_FILMS = 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3AFilms';

const getFilmsLocation = () => `${library.drive.location}/Films`;

const scanAndPlayFilm = async (location = getFilmsLocation()) => {
  await library.drive.writeFiles([FILM_PATH]);
  const source = await library.scanLocation(location);
  const [item] = await library.listItems();
  await savePosition(library.database, { itemId: item.id, positionSec: 1800, durationSec: 6000 });
  return source;
};

const listStatuses = async () => (await listSources(library.database)).map(({ status }) => status);

const waitForScans = () =>
  Promise.all(
    Object.keys(library.service.scanStore.getState().fileCountsBySourceId).map(
      library.service.scanSource,
    ),
  );

const refreshAndScan = async () => {
  await library.service.refreshReachability();
  await waitForScans();
};

/** Serves PICKED_FILMS as the system picker does: opaque locations, and no sizes or times. */
const enablePickedDirectory = () => {
  const { listDirectory } = library.storage;
  library.storage.listDirectory = async (location) => {
    if (!location.startsWith(PICKED_FILMS)) {
      return listDirectory(location);
    }
    const documentId = location.split('/document/')[1];
    const entries = await listDirectory(
      documentId ? decodeURIComponent(documentId) : getFilmsLocation(),
    );
    return entries.map((entry) => ({
      ...entry,
      location: `${PICKED_FILMS}/document/${encodeURIComponent(entry.location)}`,
      sizeBytes: null,
      modifiedMs: null,
    }));
  };
};

describe('adding and removing', () => {
  test('adding a directory twice at once makes one source', async () => {
    await Promise.all([
      library.addSource(getFilmsLocation()),
      library.addSource(getFilmsLocation()),
    ]);
    expect(await listSources(library.database)).toHaveLength(1);
  });

  test('removing a source hides it and its titles', async () => {
    const source = await scanAndPlayFilm();
    await library.service.removeSource(source.id);
    expect(await listSources(library.database)).toEqual([]);
    expect(await library.listTitles()).toEqual([]);
  });

  test('removing a source during its scan leaves no titles', async () => {
    await library.drive.writeFiles([FILM_PATH]);
    const source = await library.addSource(getFilmsLocation());
    await Promise.all([
      library.service.scanSource(source.id),
      library.service.removeSource(source.id),
    ]);
    expect(await library.listTitles()).toEqual([]);
  });

  test('adding a removed source again brings its positions back', async () => {
    await library.service.removeSource((await scanAndPlayFilm()).id);
    await library.scanLocation(getFilmsLocation());
    expect(await library.listItems()).toMatchObject([{ positionSec: 1800 }]);
  });

  test('a removed source is recognised under a new mount point', async () => {
    await library.service.removeSource((await scanAndPlayFilm()).id);
    await library.drive.unmount();
    await library.drive.mount(OTHER_LOCATION);
    await library.scanLocation(getFilmsLocation());
    expect(await library.listItems()).toMatchObject([{ positionSec: 1800 }]);
  });
});

describe('reachability', () => {
  test('a pulled drive makes its source and items unreachable', async () => {
    await scanAndPlayFilm();
    await library.drive.unmount();
    await library.service.refreshReachability();
    expect(await listStatuses()).toEqual(['unreachable']);
    expect(await library.listItems()).toMatchObject([{ isReachable: false, positionSec: 1800 }]);
  });

  test('a drive that returns is rescanned', async () => {
    await scanAndPlayFilm();
    await library.drive.unmount();
    await library.service.refreshReachability();
    await library.drive.writeFiles(['Films/New.2020.mkv']);
    await library.drive.mount();
    await refreshAndScan();
    expect(await library.listTitleNames()).toEqual(['clip', 'New']);
  });

  test('a drive that mounts under a new path keeps its items and positions', async () => {
    await scanAndPlayFilm();
    const [item] = await library.listItems();
    await library.drive.unmount();
    await library.drive.mount(OTHER_LOCATION);
    await refreshAndScan();
    expect(await library.listItems()).toEqual([
      { ...item, location: `${OTHER_LOCATION}/${FILM_PATH}` },
    ]);
  });

  test('another drive with a directory of the same name is not taken for the source', async () => {
    await scanAndPlayFilm();
    await library.drive.unmount();
    await library.addDrive({ [FILM_PATH]: 800_000_000 }, { location: OTHER_LOCATION });
    await library.service.refreshReachability();
    expect(await listStatuses()).toEqual(['unreachable']);
  });

  test('a root that lists as empty loses nothing', async () => {
    const source = await scanAndPlayFilm();
    await library.drive.moveFile(FILM_PATH, 'clip.mp4');
    expect(await library.service.scanSource(source.id)).toMatchObject({ outcome: 'unreachable' });
    await library.drive.moveFile('clip.mp4', FILM_PATH);
    await library.service.scanSource(source.id);
    expect(await library.listItems()).toMatchObject([{ isReachable: true, positionSec: 1800 }]);
  });

  test('a revoked permission sets the status to accessNeeded', async () => {
    await scanAndPlayFilm();
    library.storage.hasAccess = async () => false;
    await library.service.refreshReachability();
    expect(await listStatuses()).toEqual(['accessNeeded']);
  });

  test('a status left at scanning by a killed process recovers', async () => {
    const source = await scanAndPlayFilm();
    await setSourceStatus(library.database, source.id, 'scanning');
    await refreshAndScan();
    expect(await listStatuses()).toEqual(['idle']);
  });

  test('checking a reachable source lists no directory and writes nothing', async () => {
    await scanAndPlayFilm();
    const listDirectory = jest.spyOn(library.storage, 'listDirectory');
    const onWrite = jest.fn();
    library.database.subscribe(onWrite);
    await library.service.refreshReachability();
    expect(listDirectory).not.toHaveBeenCalled();
    expect(onWrite).not.toHaveBeenCalled();
  });
});

describe('overlapping sources', () => {
  test('adding the parent of a source makes no duplicate', async () => {
    await scanAndPlayFilm();
    await library.scanLocation(library.drive.location);
    expect(await library.listItems()).toMatchObject([{ positionSec: 1800 }]);
  });

  test('adding a directory within a source makes no duplicate', async () => {
    await scanAndPlayFilm(library.drive.location);
    await library.scanLocation(getFilmsLocation());
    await library.service.scanAllSources();
    expect(await library.listItems()).toMatchObject([{ positionSec: 1800, sourceLabel: 'Films' }]);
  });

  test('a film keeps its local poster when its directory becomes a source', async () => {
    await library.scanFiles([FILM_PATH, 'Films/clip.jpg']);
    await library.scanLocation(getFilmsLocation());
    expect(await library.listTitles()).toMatchObject([
      { posterPath: `${getFilmsLocation()}/clip.jpg` },
    ]);
  });

  test('the outer source takes over the files of a removed inner source', async () => {
    await library.service.removeSource((await scanAndPlayFilm()).id);
    await library.scanLocation(library.drive.location);
    expect(await library.listItems()).toMatchObject([
      { positionSec: 1800, relativePath: FILM_PATH },
    ]);
  });

  test('a picked directory within a browsed source makes no duplicate', async () => {
    enablePickedDirectory();
    await scanAndPlayFilm(library.drive.location);
    await library.scanLocation(PICKED_FILMS);
    expect(await library.listItems()).toMatchObject([{ positionSec: 1800 }]);
  });
});

describe('a picked directory', () => {
  beforeEach(enablePickedDirectory);

  test('is scanned without the storage permission', async () => {
    library.storage.hasAccess = async () => false;
    await scanAndPlayFilm(PICKED_FILMS);
    expect(await library.listItems()).toMatchObject([
      { location: expect.stringContaining(`${PICKED_FILMS}/document/`) },
    ]);
  });

  test('keeps the position of a moved file', async () => {
    const source = await scanAndPlayFilm(PICKED_FILMS);
    await library.drive.moveFile(FILM_PATH, 'Films/Old/clip.mp4');
    await library.service.scanSource(source.id);
    expect(await library.listItems()).toMatchObject([
      { relativePath: 'Old/clip.mp4', positionSec: 1800 },
    ]);
  });
});
