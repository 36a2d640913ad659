import { Buffer } from 'buffer';

import { decodeText } from '../../../utils/decodeText';
import { parseCueSheet, parsePlaylist } from '../../../utils/discSheets';
import { getFileExtension } from '../../../utils/filePaths';
import { OTHER_SYSTEM } from '../../../utils/gameSystems';
import { hashText } from '../../../utils/hashText';
import { CARTRIDGE_EXTENSIONS, CARTRIDGE_SYSTEMS, DISC_EXTENSIONS } from './gameFileTypes';
import { readGameList } from './parseGameList';
import { listZipEntries, readZipEntryStart } from './readZip';

// Holds each header that is checked, and enough code to tell same-named cartridges apart.
const SAMPLE_BYTES = 4096;
// A cue sheet with 99 tracks is a few kilobytes.
const MAXIMUM_SHEET_BYTES = 64 * 1024;
// About 16,000 games with descriptions.
const MAXIMUM_GAME_LIST_BYTES = 16 * 1024 * 1024;
// The largest Genesis cartridges hold 10 MB.
const MAXIMUM_GENESIS_BYTES = 16 * 1024 * 1024;
// A PS2 DVD has the same system identifier as a PS1 CD.
const MAXIMUM_CD_BYTES = 900 * 1024 * 1024;
// Where sector 16 names the system, with 2352-byte and with 2048-byte sectors.
const SYSTEM_IDENTIFIER_OFFSETS = [16 * 2352 + 32, 16 * 2048 + 8];
const PBP_ARCHIVE_POINTER_OFFSET = 36;
// One word in the byte orders of .z64, .v64 and .n64.
const N64_SIGNATURES = ['80371240', '37804012', '40123780'];

const OTHER_FILE = { type: 'other' };
const DISC = { type: 'disc' };

const getHeaderSystem = (sample) => {
  if (sample.toString('latin1', 0, 4) === 'NES\x1a') {
    return 'nes';
  }
  if (N64_SIGNATURES.includes(sample.toString('hex', 0, 4))) {
    return 'n64';
  }
  const consoleName = sample.toString('latin1', 0x100, 0x110);
  const isSegaCd = sample.toString('latin1', 0, 32).includes('SEGADISC');
  if (isSegaCd || /SEGA ?(32X|PICO)/.test(consoleName)) {
    return OTHER_SYSTEM;
  }
  // Markdown, unlike a table of vectors, has no zero byte.
  return /^ ?SEGA/.test(consoleName) && sample.includes(0) ? 'genesis' : null;
};

const inspectCartridge = ({ name, sizeBytes, directorySystem }, sample) => {
  // Unlicensed Genesis games often have no header.
  const isHeaderlessGenesis =
    directorySystem === 'genesis' && sizeBytes <= MAXIMUM_GENESIS_BYTES && sample.includes(0);
  const system =
    getHeaderSystem(sample) ??
    CARTRIDGE_SYSTEMS.get(getFileExtension(name)) ??
    (isHeaderlessGenesis ? 'genesis' : OTHER_SYSTEM);
  if (system === OTHER_SYSTEM) {
    return null;
  }
  const fingerprint = hashText(`${sizeBytes}:${sample.toString('latin1')}`).toString(36);
  return { type: 'cartridge', details: { system, fingerprint } };
};

const inspectLooseCartridge = async (file) =>
  inspectCartridge(file, await file.read(0, SAMPLE_BYTES));

const hasText = async ({ read }, offset, text) =>
  (await read(offset, text.length)).toString('latin1') === text;

const inspectDiscImage = async (file) => {
  if (file.directorySystem === OTHER_SYSTEM || file.sizeBytes > MAXIMUM_CD_BYTES) {
    return null;
  }
  for (const offset of SYSTEM_IDENTIFIER_OFFSETS) {
    if (await hasText(file, offset, 'PLAYSTATION')) {
      return DISC;
    }
  }
  return null;
};

/** A PSP's own programs are .pbp files too. A converted PS1 game holds a "PS..." archive. */
const inspectPbp = async (file) => {
  const pointer = await file.read(PBP_ARCHIVE_POINTER_OFFSET, 4);
  if (pointer.length < 4) {
    return null;
  }
  const signature = (await file.read(pointer.readUInt32LE(0), 8)).toString('latin1');
  return ['PSISOIMG', 'PSTITLEI'].includes(signature) ? DISC : null;
};

const inspectChd = async (file) =>
  file.directorySystem !== OTHER_SYSTEM && (await hasText(file, 0, 'MComprHD')) ? DISC : null;

// A zipped disc and a damaged zip file are listed, so that Play can say what is wrong with them.
const inspectZip = async (file) => {
  const { read, sizeBytes, directorySystem } = file;
  const entries = await listZipEntries(read, sizeBytes);
  const filterEntries = (extensions) =>
    entries.filter(({ name }) => extensions.includes(getFileExtension(name)));

  if (filterEntries(DISC_EXTENSIONS).length > 0 || entries.length === 0) {
    if (directorySystem === 'ps1') {
      return DISC;
    }
    return entries.length === 0 && directorySystem && directorySystem !== OTHER_SYSTEM
      ? { type: 'cartridge', details: { system: directorySystem, fingerprint: 'damaged' } }
      : null;
  }
  // The game page also takes the largest entry.
  const [rom] = filterEntries(CARTRIDGE_EXTENSIONS).sort(
    (first, second) => second.sizeBytes - first.sizeBytes,
  );
  return (
    rom &&
    inspectCartridge({ ...rom, directorySystem }, await readZipEntryStart(read, rom, SAMPLE_BYTES))
  );
};

const readSheet = async ({ read, sizeBytes }) =>
  sizeBytes > MAXIMUM_SHEET_BYTES ? '' : decodeText(await read(0, sizeBytes));

const inspectCueSheet = async (file) => {
  const { references, hasMode2Track } = parseCueSheet(await readSheet(file));
  const isPs1 =
    file.directorySystem === 'ps1' || (hasMode2Track && file.directorySystem !== OTHER_SYSTEM);
  return isPs1 && references.length > 0 ? { type: 'cue', details: { references } } : null;
};

const INSPECTORS = {
  bin: async (file) => (await inspectLooseCartridge(file)) ?? inspectDiscImage(file),
  chd: inspectChd,
  cue: inspectCueSheet,
  img: inspectDiscImage,
  iso: inspectDiscImage,
  m3u: async (file) => ({
    type: 'playlist',
    details: { references: parsePlaylist(await readSheet(file)) },
  }),
  pbp: inspectPbp,
  sbi: () => null,
  xml: async ({ read, sizeBytes }) => ({
    type: 'gameList',
    details: {
      games: sizeBytes > MAXIMUM_GAME_LIST_BYTES ? [] : await readGameList(read, sizeBytes),
    },
  }),
  zip: inspectZip,
};

/**
 * Reads as little of a file as tells what it is, and returns `{ type, sizeBytes, details }`. `type`
 * is cartridge, disc, cue, playlist, gameList or other. Rejects only if the file cannot be read.
 */
export const inspectGameFile = async (storage, { name, location, directorySystem, ...file }) => {
  const sizeBytes = file.sizeBytes ?? (await storage.getFileInfo(location)).sizeBytes;
  const read = async (offset, length) =>
    offset >= sizeBytes
      ? Buffer.alloc(0)
      : Buffer.from(await storage.readBytes(location, { offset, length }));

  const inspect = INSPECTORS[getFileExtension(name)] ?? inspectLooseCartridge;
  const result = sizeBytes > 0 ? await inspect({ name, sizeBytes, directorySystem, read }) : null;
  return { sizeBytes, details: {}, ...(result ?? OTHER_FILE) };
};
