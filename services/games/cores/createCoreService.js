import uuid from 'react-native-uuid';

import {
  deleteBios,
  deleteCore,
  getCore,
  saveBios,
  saveCore,
} from '../../../database/coreRepository';
import { UserFacingError } from '../../../utils/UserFacingError';
import { createGamePageError } from '../page/pageErrors';
import { isPublishedCore } from './publishedCores';
import { findCoreFiles, selectCoreFiles } from './selectCoreFiles';

// Published archives are under 2 MB. Checked here too, so that a disc image is never copied.
const MAXIMUM_ARCHIVE_MEGABYTES = 16;
const ANDROID_CORE_PATTERN = /\.so(\.zip)?$/i;
const BIOS_SIZE_BYTES = 512 * 1024;
// The core finds a BIOS by its name.
const BIOS_NAME_PATTERN = /^(scph\d+|psxonpsp660)\.bin$/;
const DEFAULT_BIOS_NAME = 'scph5501.bin';
const BIOS_PATH = 'bios/ps1.bin';

const getCoreDirectory = (core) => `cores/${core.sha256}`;

const createFileError = (code, { name }, values) =>
  createGamePageError({
    code,
    message: `${name} was refused with ${code}`,
    values: { fileName: name, ...values },
  });

export const createCoreService = ({ adapters: { storage, appFiles }, database }) => {
  const getSizeBytes = async (file) => {
    const info = await storage.getFileInfo(file.location);
    if (!info) {
      throw createFileError('fileUnreadable', file);
    }
    return info.sizeBytes;
  };

  // The page cannot read a content:// URI, and a copy cannot change between hashing and extraction.
  const extractCore = async (file, client) => {
    if (ANDROID_CORE_PATTERN.test(file.name)) {
      throw createFileError('androidCore', file);
    }
    const sizeBytes = await getSizeBytes(file);
    if (sizeBytes > MAXIMUM_ARCHIVE_MEGABYTES * 1024 * 1024) {
      throw createFileError('fileTooLarge', file, { limitMegabytes: MAXIMUM_ARCHIVE_MEGABYTES });
    }
    const copyPath = `cache/core-imports/${uuid.v4()}.data`;
    try {
      await appFiles.copyFromStorage(file.location, copyPath);
      const sha256 = await appFiles.computeSha256(copyPath);
      const uri = appFiles.getUri(copyPath);
      const core = await client.extractCore({ file: { name: file.name, uri, sizeBytes } });
      return { ...core, sha256 };
    } finally {
      await appFiles.remove(copyPath);
    }
  };

  /** Stores an extracted core. The system's previous core is removed only after that has worked. */
  const installCore = async ({ script, wasm, ...core }) => {
    const previousCore = await getCore(database, core.system);
    const isReinstall = previousCore?.sha256 === core.sha256;
    const scriptPath = `${getCoreDirectory(core)}/core.js`;
    const wasmPath = `${getCoreDirectory(core)}/core.wasm`;
    try {
      await appFiles.writeBytes(scriptPath, script);
      await appFiles.writeBytes(wasmPath, wasm);
      await saveCore(database, { ...core, scriptPath, wasmPath });
    } catch (error) {
      if (!isReinstall) {
        await appFiles.remove(getCoreDirectory(core));
      }
      throw error;
    }
    if (previousCore && !isReinstall) {
      await appFiles.remove(getCoreDirectory(previousCore));
    }
  };

  const importCore = async (file, client) => {
    try {
      const core = await extractCore(file, client);
      if (!isPublishedCore(core)) {
        return { status: 'unknown', core };
      }
      await installCore(core);
      return { status: 'added', core: { system: core.system } };
    } catch (error) {
      return { status: 'failed', error };
    }
  };

  /**
   * Imports a LocationPicker's file, or the best cores in its directory, through a game page's
   * `client`. Returns `{ results, skippedCount }`. A result is `{ fileName, status, core, error }`,
   * with the status added, failed or unknown. An unknown core waits for `installCore(core)`.
   */
  const importCores = async (entry, { client, signal, onProgress }) => {
    const files = entry.isDirectory ? await findCoreFiles(storage, entry.location) : [entry];
    const selectedFiles = selectCoreFiles(files);
    const results = [];
    for (const file of selectedFiles) {
      if (signal.aborted) {
        break;
      }
      // The current file counts as half done, so that the bar of a single file is not empty.
      onProgress({ fileName: file.name, fraction: (results.length + 0.5) / selectedFiles.length });
      results.push({ fileName: file.name, ...(await importCore(file, client)) });
    }
    return { results, skippedCount: files.length - selectedFiles.length };
  };

  const removeCore = async (system) => {
    const core = await getCore(database, system);
    await deleteCore(database, system);
    await appFiles.remove(getCoreDirectory(core));
  };

  const importBios = async (file) => {
    const sizeBytes = await getSizeBytes(file);
    if (sizeBytes !== BIOS_SIZE_BYTES) {
      throw new UserFacingError(`${file.name} has ${sizeBytes} bytes, not ${BIOS_SIZE_BYTES}`, {
        messageKey: 'cores.wrongBiosSize',
        values: { fileName: file.name },
      });
    }
    const name = file.name.toLowerCase().replace('scph-', 'scph');
    await appFiles.copyFromStorage(file.location, BIOS_PATH);
    await saveBios(database, {
      name: BIOS_NAME_PATTERN.test(name) ? name : DEFAULT_BIOS_NAME,
      path: BIOS_PATH,
    });
  };

  const removeBios = async () => {
    await deleteBios(database);
    await appFiles.remove(BIOS_PATH);
  };

  return { importCores, installCore, removeCore, importBios, removeBios };
};
