import { getFileName } from '../../utils/filePaths';
import { PageError } from '../PageError';
import { readBytes, readBytesSync } from '../readUri';
import { createRangeReader } from './createRangeReader';

// Emscripten's errno values.
const EIO = 29;
const ENODEV = 43;

/** Wraps a core's in-memory Emscripten file system, `FS`. */
export const createCoreFileSystem = (FS, onReadError) => {
  const readInRanges = createRangeReader({ readRange: readBytes, readRangeSync: readBytesSync });

  const writeFile = (path, content) => {
    FS.mkdirTree(path.slice(0, path.lastIndexOf('/')));
    FS.writeFile(path, content, { canOwn: true });
  };

  /** Creates a file of the right size whose content stays on the user's drive. */
  const mountFile = (path, file) => {
    writeFile(path, '');
    const { node } = FS.lookupPath(path);
    node.usedBytes = file.sizeBytes;
    node.stream_ops = {
      ...node.stream_ops,
      read: (stream, heap, offset, length, position) => {
        try {
          return readInRanges(file, heap.subarray(offset, offset + length), position);
        } catch (error) {
          const values = { fileName: getFileName(file.name) };
          onReadError(new PageError('fileUnreadable', error.message, values));
          throw new FS.ErrnoError(EIO);
        }
      },
      // Mapping would copy the whole image. The core falls back to reads.
      mmap: () => {
        throw new FS.ErrnoError(ENODEV);
      },
    };
  };

  return {
    writeFile,
    mountFile,
    readFile: (path) => (FS.analyzePath(path).exists ? FS.readFile(path) : null),
  };
};
