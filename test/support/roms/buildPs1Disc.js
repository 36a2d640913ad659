import { toAscii, toBigEndian, toLittleEndian } from './assemble';
import { buildPs1Executable } from './buildPs1Executable';

export const SECTOR_SIZE = 2352;
const DATA_SIZE = 2048;
const DATA_OFFSET = 24;
const LEAD_IN_SECTORS = 150;
const SECTORS_PER_SECOND = 75;
const VOLUME_DESCRIPTOR_SECTOR = 16;
const ROOT_DIRECTORY_SECTOR = 18;
const CONFIGURATION_SECTOR = 20;
const MINIMUM_SECTOR_COUNT = 200;
const EXECUTABLE_NAME = 'SNUG_000.01;1';

const toBothEndian = (value) => [...toLittleEndian(value, 4), ...toBigEndian(value, 4)];
const toDecimalDigits = (value) => Math.floor(value / 10) * 16 + (value % 10);

/** Returns an ISO 9660 directory record. */
const createRecord = (name, sector, sizeBytes, isDirectory = false) => {
  const record = Array(33 + name.length + ((name.length + 1) % 2)).fill(0);
  record.splice(0, 18, record.length, 0, ...toBothEndian(sector), ...toBothEndian(sizeBytes));
  record[25] = isDirectory ? 2 : 0;
  record.splice(32, 1 + name.length, name.length, ...toAscii(name));
  return record;
};

/** Returns a sector's minute, second and frame, in binary-coded decimal. */
export const getSectorAddress = (sector) => {
  const position = sector + LEAD_IN_SECTORS;
  const seconds = Math.floor(position / SECTORS_PER_SECOND);
  const address = [Math.floor(seconds / 60), seconds % 60, position % SECTORS_PER_SECOND];
  return address.map(toDecimalDigits);
};

const writeSectorHeader = (disc, sector) => {
  const syncPattern = [0, ...Array(10).fill(0xff), 0];
  disc.set([...syncPattern, ...getSectorAddress(sector), 2], sector * SECTOR_SIZE);
};

const writeData = (disc, firstSector, bytes) => {
  for (let index = 0; index * DATA_SIZE < bytes.length; index += 1) {
    const data = bytes.slice(index * DATA_SIZE, (index + 1) * DATA_SIZE);
    disc.set(data, (firstSector + index) * SECTOR_SIZE + DATA_OFFSET);
  }
};

/** Returns a MODE2/2352 .bin image. Its program is near the end, so that booting reads from there. */
export const buildPs1Disc = ({ sectorCount = MINIMUM_SECTOR_COUNT } = {}) => {
  const disc = new Uint8Array(sectorCount * SECTOR_SIZE);
  for (let sector = 0; sector < sectorCount; sector += 1) writeSectorHeader(disc, sector);

  const executable = buildPs1Executable();
  const executableSector = sectorCount - 20;
  const configuration = toAscii(`BOOT = cdrom:\\${EXECUTABLE_NAME}\r\nSTACK = 801FFF00\r\n`);
  const rootRecord = createRecord('\0', ROOT_DIRECTORY_SECTOR, DATA_SIZE, true);

  const volumeDescriptor = new Uint8Array(DATA_SIZE);
  volumeDescriptor.set([
    1,
    ...toAscii('CD001'),
    1,
    0,
    ...toAscii(`${'PLAYSTATION'.padEnd(32)}SNUG`),
  ]);
  volumeDescriptor.set(toBothEndian(sectorCount), 80);
  volumeDescriptor.set(rootRecord, 156);

  writeData(disc, VOLUME_DESCRIPTOR_SECTOR, volumeDescriptor);
  writeData(disc, ROOT_DIRECTORY_SECTOR, [
    ...rootRecord,
    ...createRecord('\x01', ROOT_DIRECTORY_SECTOR, DATA_SIZE, true),
    ...createRecord(EXECUTABLE_NAME, executableSector, executable.length),
    ...createRecord('SYSTEM.CNF;1', CONFIGURATION_SECTOR, configuration.length),
  ]);
  writeData(disc, CONFIGURATION_SECTOR, configuration);
  writeData(disc, executableSector, executable);
  return disc;
};

export const buildCueSheet = (binName) =>
  `FILE "${binName}" BINARY\r\n  TRACK 01 MODE2/2352\r\n    INDEX 01 00:00:00\r\n`;
