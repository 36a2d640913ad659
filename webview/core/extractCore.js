import { Archive } from 'libarchive.js';

import { getFileExtension } from '../../utils/filePaths';
import { PageError, rethrowAs } from '../PageError';
import { checkCoreSupport, checkWebViewSupport } from './checkCoreSupport';
import { checkFileSize, readUserFile } from './gameFiles';
import { inspectCore } from './inspectCore';

// Published archives are under 2 MB, and under 8 MB extracted.
const MAXIMUM_ARCHIVE_MEGABYTES = 16;
const MAXIMUM_EXTRACTED_MEGABYTES = 48;
// libarchive.js never settles if its worker stops. Extraction takes a few seconds on a slow box.
const EXTRACTION_TIMEOUT_MS = 90_000;
const SEVEN_ZIP_SIGNATURE = [0x37, 0x7a, 0xbc, 0xaf];
const ELF_SIGNATURE = [0x7f, 0x45, 0x4c, 0x46];

const hasSignature = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

const readMembers = async (file, bytes, worker) => {
  Archive.init({ getWorker: () => worker });
  const archive = await Archive.open(new File([bytes], file.name));
  const entries = await archive.getFilesArray().catch(rethrowAs('corruptArchive'));
  const sizeBytes = entries.reduce((total, entry) => total + (entry.file.size ?? 0), 0);
  checkFileSize({ name: file.name, sizeBytes }, MAXIMUM_EXTRACTED_MEGABYTES);

  await archive.extractFiles().catch(rethrowAs('corruptArchive'));
  const members = new Map();
  for (const entry of await archive.getFilesArray()) {
    members.set(entry.file.name, new Uint8Array(await entry.file.arrayBuffer()));
  }
  return members;
};

const extractMembers = async (file, bytes) => {
  const workerScript = document.getElementById('archive-worker').textContent;
  const workerUrl = URL.createObjectURL(new Blob([workerScript], { type: 'text/javascript' }));
  const worker = new Worker(workerUrl);
  let timer;
  const workerFailure = new Promise((resolve, reject) => {
    worker.onerror = ({ message }) => reject(new Error(`The archive worker failed: ${message}`));
    timer = setTimeout(
      () => reject(new PageError('corruptArchive', `Extraction of ${file.name} timed out`)),
      EXTRACTION_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([readMembers(file, bytes, worker), workerFailure]);
  } finally {
    clearTimeout(timer);
    worker.terminate();
    URL.revokeObjectURL(workerUrl);
  }
};

/** Extracts and validates an EmulatorJS core archive, without running any of its code. */
export const extractCore = async ({ file }) => {
  const createAndroidCoreError = () => new PageError('androidCore', `${file.name} is ELF`);
  if (getFileExtension(file.name) === 'so') throw createAndroidCoreError();
  checkFileSize(file, MAXIMUM_ARCHIVE_MEGABYTES);
  checkWebViewSupport();

  const bytes = await readUserFile(file);
  if (hasSignature(bytes, ELF_SIGNATURE)) throw createAndroidCoreError();
  const members = await extractMembers(file, bytes);
  if (members.size === 0 && (bytes.length === 0 || hasSignature(bytes, SEVEN_ZIP_SIGNATURE))) {
    throw new PageError('corruptArchive', `${file.name} has no readable member`);
  }

  const core = inspectCore(members);
  checkCoreSupport(core);
  if (!WebAssembly.validate(core.wasm)) {
    throw new PageError('corruptArchive', `The wasm module of ${core.name} is invalid`);
  }
  return core;
};
