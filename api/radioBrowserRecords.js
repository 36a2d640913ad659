import { isWebUrl } from '../utils/streamUrls';

const MAXIMUM_NAME_LENGTH = 100;
// A larger figure is in bits a second, and is 1,000 times too large.
const MAXIMUM_BITRATE_KBPS = 10_000;
const VIDEO_CODEC_PATTERN = /H\.26\d/;
const SERVER_NAME_PATTERN = /^[a-z0-9-]+\.api\.radio-browser\.info$/;

// The provider uses formal names, such as "The United Kingdom Of Great Britain And Northern Ireland".
const COMMON_COUNTRY_NAMES = new Map([
  ['GB', 'United Kingdom'],
  ['IR', 'Iran'],
  ['KP', 'North Korea'],
  ['KR', 'South Korea'],
  ['LA', 'Laos'],
  ['MD', 'Moldova'],
  ['RU', 'Russia'],
  ['SY', 'Syria'],
  ['TW', 'Taiwan'],
  ['TZ', 'Tanzania'],
  ['US', 'United States'],
  ['VE', 'Venezuela'],
]);

// Anyone can edit the directory, so no field is trusted to have its type.
const readText = (value) => (typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '');

const readCount = (value) => (Number.isFinite(value) && value > 0 ? value : 0);

const readCountryName = (code, name) =>
  COMMON_COUNTRY_NAMES.get(code) ?? readText(name).replace(/^The /, '');

const readStation = (record) => {
  const codec = readText(record?.codec);
  const bitrate = readCount(record?.bitrate);
  return {
    uuid: readText(record?.stationuuid),
    name: Array.from(readText(record?.name)).slice(0, MAXIMUM_NAME_LENGTH).join(''),
    streamUrl: readText(record?.url_resolved) || readText(record?.url),
    isHls: record?.hls === 1,
    tags: readText(record?.tags).split(',').map(readText).filter(Boolean),
    codec: codec === 'UNKNOWN' ? null : codec || null,
    bitrate: Math.round(bitrate > MAXIMUM_BITRATE_KBPS ? bitrate / 1000 : bitrate) || null,
    country: readCountryName(record?.countrycode, record?.country) || null,
  };
};

/** Leaves out television channels, and records without a name or a web address. */
export const readStations = (records) =>
  records
    .map(readStation)
    .filter(
      ({ uuid, name, streamUrl, codec }) =>
        uuid && name && isWebUrl(streamUrl) && !VIDEO_CODEC_PATTERN.test(codec),
    );

export const readTags = (records) =>
  records
    .map((record) => ({
      tag: readText(record?.name),
      stationCount: readCount(record?.stationcount),
    }))
    .filter(({ tag }) => tag);

export const readCountries = (records) =>
  records
    .map((record) => ({
      code: readText(record?.iso_3166_1),
      name: readCountryName(record?.iso_3166_1, record?.name),
    }))
    .filter(({ code, name }) => code && name);

/** The list has a row for each address of a server, and has held a foreign host name. */
export const readServerNames = (records) => [
  ...new Set(
    records
      .map((record) => readText(record?.name))
      .filter((name) => SERVER_NAME_PATTERN.test(name)),
  ),
];
