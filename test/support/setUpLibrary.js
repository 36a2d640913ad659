import { listTitleItems } from '../../database/mediaItemRepository';
import { listTitles } from '../../database/titleRepository';
import { createNodeStorage } from '../../dev/standIns/createNodeStorage';
import { createVideoScanHandler } from '../../services/media/createVideoScanHandler';
import { createSourceService } from '../../services/sources/createSourceService';
import { createTemporaryDrive } from './createTemporaryDrive';
import { openTestDatabase } from './openTestDatabase';

const ALL_ROWS = { offset: 0, limit: 10_000 };

/**
 * Gives each test of the calling file a new database, storage, drive and source service, as
 * properties of the returned object. `createHandlers` returns the scan handlers by kind.
 */
export const setUpLibrary = (createHandlers = () => ({ video: createVideoScanHandler() })) => {
  let drives;

  const library = {
    addDrive: async (files, options) => {
      const drive = await createTemporaryDrive(library.storage, files, options);
      drives.push(drive);
      return drive;
    },
    addSource: (location, kind = 'video') =>
      library.service.addSource({ kind, location, label: location.split('/').pop() }),

    /** Adds the directory at `location` as a source, scans it and returns the source. */
    scanLocation: async (location, kind) => {
      const source = await library.addSource(location, kind);
      await library.service.scanSource(source.id);
      return source;
    },
    /** Writes `files` to the drive, then scans the whole drive and returns its source. */
    scanFiles: async (files, kind) => {
      await library.drive.writeFiles(files);
      return library.scanLocation(library.drive.location, kind);
    },

    listTitles: (query = {}) =>
      listTitles(library.database, { category: 'unmatched', ...query }, ALL_ROWS),
    listTitleNames: async (query) => (await library.listTitles(query)).map(({ title }) => title),
    listItems: async () => {
      const titles = await library.listTitles();
      const items = await Promise.all(titles.map(({ id }) => listTitleItems(library.database, id)));
      return items.flat();
    },
  };

  beforeEach(async () => {
    drives = [];
    library.database = await openTestDatabase();
    library.storage = createNodeStorage();
    library.handlers = createHandlers();
    library.service = createSourceService(library);
    library.drive = await library.addDrive();
  });

  afterEach(async () => {
    await library.service.stop();
    await library.database.close();
    await Promise.all(drives.map((drive) => drive.dispose()));
  });

  return library;
};
