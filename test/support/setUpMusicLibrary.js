import { listAlbums } from '../../database/musicQueries';
import { createMusicScanHandler } from '../../services/music/createMusicScanHandler';
import { createMusicServices } from '../../services/music/createMusicServices';
import { buildMp3 } from './buildMp3';
import { setUpAppFiles } from './setUpAppFiles';
import { setUpLibrary } from './setUpLibrary';

export const ALL_ROWS = { offset: 0, limit: 100 };

/** Returns the `tagsByPath` of an album in the directory "Album". Each track also has `tags`. */
export const buildAlbum = (trackCount, tags = {}) =>
  Object.fromEntries(
    Array.from({ length: trackCount }, (_, index) => [
      `Album/${index + 1}.mp3`,
      { title: `Song ${index + 1}`, album: 'Tagged', ...tags },
    ]),
  );

const buildFiles = (tagsByPath) =>
  Object.fromEntries(
    Object.entries(tagsByPath).map(([path, tags]) => [
      path,
      Buffer.isBuffer(tags) ? tags : buildMp3(tags),
    ]),
  );

/**
 * Extends setUpLibrary with `appFiles`, the `music` services and the functions below. A value of
 * `tagsByPath` is the tags of an MP3 file, or a file's bytes. An error toast fails the test.
 */
export const setUpMusicLibrary = () => {
  const library = setUpLibrary(() => ({ music: createMusicScanHandler() }));
  const createAppFiles = setUpAppFiles();
  const showError = jest.fn();

  Object.assign(library, {
    createMusic: () => {
      library.music = createMusicServices({
        adapters: { storage: library.storage, appFiles: library.appFiles },
        database: library.database,
        toastStore: { getState: () => ({ showError }) },
      });
    },
    scanPaths: (tagsByPath = {}) => library.scanFiles(buildFiles(tagsByPath), 'music'),
    readTags: () => {
      library.music.start();
      return library.music.waitForTags();
    },
    scanAndRead: (tagsByPath) => library.scanPaths(tagsByPath).then(library.readTags),
    getAlbums: () => listAlbums(library.database, ALL_ROWS),
  });

  beforeEach(() => {
    showError.mockClear();
    library.appFiles = { ...createAppFiles(library.storage), getFreeBytes: async () => 1e10 };
    library.createMusic();
  });
  afterEach(() => expect(showError).not.toHaveBeenCalled());

  return library;
};
