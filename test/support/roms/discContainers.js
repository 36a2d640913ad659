import { deflateSync } from 'fflate';

import { mapRange, toAscii, toBigEndian, toLittleEndian } from './assemble';
import { getSectorAddress, SECTOR_SIZE } from './buildPs1Disc';

const CHD_HEADER_SIZE = 124;
// A sector and its subchannel data.
const CHD_FRAME_SIZE = SECTOR_SIZE + 96;
const CHD_HUNK_SIZE = 8 * CHD_FRAME_SIZE;
const CHD_METADATA_OFFSET = 0x100;
const CHD_MAP_OFFSET = 0x200;

const PBP_ARCHIVE_OFFSET = 0x28;
const PBP_CONTENTS_OFFSET = PBP_ARCHIVE_OFFSET + 0x800;
const PBP_INDEX_OFFSET = PBP_ARCHIVE_OFFSET + 0x4000;
const PBP_DATA_OFFSET = PBP_ARCHIVE_OFFSET + 0x100000;
const PBP_INDEX_ENTRY_SIZE = 32;
const PBP_BLOCK_SIZE = 16 * SECTOR_SIZE;

const toWord = (value) => toBigEndian(value, 4);
const toLongWord = (value) => [...toWord(0), ...toWord(value)];

/** Wraps a small .bin image in an uncompressed version 5 CHD. Hunk 0 holds the header and map. */
export const buildChd = (disc) => {
  const sectorCount = disc.length / SECTOR_SIZE;
  const hunkCount = Math.ceil((sectorCount * CHD_FRAME_SIZE) / CHD_HUNK_SIZE);
  const chd = new Uint8Array((1 + hunkCount) * CHD_HUNK_SIZE);
  const codecs = Array(16).fill(0);
  chd.set([
    ...toAscii('MComprHD'),
    ...[CHD_HEADER_SIZE, 5].flatMap(toWord),
    ...codecs,
    ...[hunkCount * CHD_HUNK_SIZE, CHD_MAP_OFFSET, CHD_METADATA_OFFSET].flatMap(toLongWord),
    ...[CHD_HUNK_SIZE, CHD_FRAME_SIZE].flatMap(toWord),
  ]);

  const track = toAscii(
    `TRACK:1 TYPE:MODE2_RAW SUBTYPE:NONE FRAMES:${sectorCount} PREGAP:0 PGTYPE:MODE1 PGSUB:RW POSTGAP:0\0`,
  );
  chd.set(
    [...toAscii('CHT2'), ...toWord(track.length), ...toLongWord(0), ...track],
    CHD_METADATA_OFFSET,
  );
  chd.set(mapRange(hunkCount, (index) => toWord(index + 1)).flat(), CHD_MAP_OFFSET);
  for (let sector = 0; sector < sectorCount; sector += 1) {
    const bytes = disc.subarray(sector * SECTOR_SIZE, (sector + 1) * SECTOR_SIZE);
    chd.set(bytes, CHD_HUNK_SIZE + sector * CHD_FRAME_SIZE);
  }
  return chd;
};

/** Wraps a .bin image in a one-track PBP. */
export const buildPbp = (disc) => {
  const blocks = mapRange(Math.ceil(disc.length / PBP_BLOCK_SIZE), (index) => {
    const block = new Uint8Array(PBP_BLOCK_SIZE);
    block.set(disc.subarray(index * PBP_BLOCK_SIZE, (index + 1) * PBP_BLOCK_SIZE));
    return deflateSync(block);
  });
  const pbp = new Uint8Array(blocks.reduce((size, block) => size + block.length, PBP_DATA_OFFSET));
  pbp.set(toAscii('\0PBP'));
  pbp.set([...toLittleEndian(PBP_ARCHIVE_OFFSET, 4), ...toAscii('PSISOIMG0000')], 0x24);

  // First track, last track, end of the disc, and the start of track 1.
  const contents = [
    [0xa0, [1, 0x20, 0]],
    [0xa1, [1, 0, 0]],
    [0xa2, getSectorAddress(disc.length / SECTOR_SIZE)],
    [0x01, getSectorAddress(0)],
  ];
  pbp.set(
    contents.flatMap(([point, address]) => [0x41, 0, point, 0, 0, 0, 0, ...address]),
    PBP_CONTENTS_OFFSET,
  );

  let offset = 0;
  blocks.forEach((block, index) => {
    const entry = [...toLittleEndian(offset, 4), ...toLittleEndian(block.length, 4)];
    pbp.set(entry, PBP_INDEX_OFFSET + index * PBP_INDEX_ENTRY_SIZE);
    pbp.set(block, PBP_DATA_OFFSET + offset);
    offset += block.length;
  });
  return pbp;
};
