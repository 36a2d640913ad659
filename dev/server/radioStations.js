// Invented stations in Radio Browser's record shape. `stream` is a path on the radio fake.

const COUNTRIES = [
  { name: 'Germany', code: 'DE' },
  { name: 'France', code: 'FR' },
  { name: 'The Netherlands', code: 'NL' },
  { name: 'Japan', code: 'JP' },
  { name: 'Brazil', code: 'BR' },
];
const FORMATS = [
  { codec: 'MP3', bitrate: 128 },
  { codec: 'AAC', bitrate: 96 },
  { codec: 'MP3', bitrate: 320 },
  { codec: 'AAC+', bitrate: 0 },
];

const NAMED_STATIONS = [
  { name: 'Harbour Jazz', tags: 'jazz,lounge', stream: 'live/lamplight-walk' },
  { name: 'Blue Lantern Radio', tags: 'jazz,blues,soul', stream: 'live/last-bus-home' },
  { name: 'Nachtcafé', tags: 'jazz,chillout,local', stream: 'live/embers' },
  { name: '月あかり FM', tags: 'jazz,ambient', stream: 'live/rain-on-the-skylight' },
  { name: 'Off Air FM', tags: 'jazz', stream: 'missing' },
  { name: 'Dead Air Radio', tags: 'jazz', stream: 'silent' },
  { name: 'Patchy Signal', tags: 'jazz', stream: 'dropping' },
  { name: 'Segment Radio', tags: 'jazz', stream: 'missing', hls: 1 },
  { name: 'Jazz Television', tags: 'jazz', stream: 'missing', codec: 'AAC,H.264', hls: 1 },
  {
    name: '  # The Very Best Of Late Night Jazz, Soul And Blues - 24/7 Non-Stop, No Adverts  ',
    tags: 'jazz,soul,blues',
  },
  { name: 'Granite Rock', tags: 'rock,classic rock,1980s', stream: 'live/cat-on-the-stairs' },
  { name: 'Garage Door Radio', tags: 'rock,indie,public radio' },
  { name: 'Conservatory One', tags: 'classical,public radio', stream: 'live/embers' },
  { name: 'Block Party Beats', tags: 'hip hop,rnb' },
  { name: 'Warehouse Nine', tags: 'electronic,house,dance' },
  { name: 'Front Porch Radio', tags: 'country,folk,local' },
  { name: 'Morning Bulletin', tags: 'news,talk,local' },
];

// More than one page of one genre.
const POP_STATIONS = ['Bay', 'City', 'Coast', 'Hill', 'Lake', 'Metro', 'River', 'Valley'].flatMap(
  (area) =>
    ['Beat', 'Charts', 'FM', 'Hits', 'Mix', 'Pop', 'Sound', 'Wave'].map((suffix) => ({
      name: `${area} ${suffix}`,
      tags: 'pop,hits',
    })),
);

export const RADIO_STATIONS = [...NAMED_STATIONS, ...POP_STATIONS].map((station, index) => ({
  stationuuid: `5e1f0000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  country: COUNTRIES[index % COUNTRIES.length].name,
  countrycode: COUNTRIES[index % COUNTRIES.length].code,
  favicon: 'https://icons.invalid/station.png',
  votes: 1000 - index,
  hls: 0,
  lastcheckok: 1,
  stream: 'live/kettle-on',
  ...FORMATS[index % FORMATS.length],
  ...station,
}));
