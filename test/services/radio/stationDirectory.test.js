import { setUpAudio } from '../../support/setUpAudio';

const context = setUpAudio();

const getDirectory = () => context.audio.stationDirectory;
const listNames = async (filter) =>
  (await getDirectory().listStations(filter)).stations.map(({ name }) => name);
const listRequestedServers = (path) =>
  context.device.requestedUrls
    .filter((url) => url.includes(path))
    .map((url) => new URL(url).hostname.split('.')[0]);

test('genres are the most used tags first', async () => {
  const genres = await getDirectory().listGenres();
  expect(genres.slice(0, 3).map(({ stationCount }) => stationCount)).toEqual([64, 64, 10]);
});

test('tags that are not genres are left out', async () => {
  const tags = (await getDirectory().listGenres()).map(({ tag }) => tag);
  expect(tags).toContain('classical');
  expect(tags).not.toContain('public radio');
});

test('a genre with a space in its name lists its stations', async () => {
  expect(await listNames({ tag: 'hip hop' })).toEqual(['Block Party Beats']);
});

test('a genre does not match a longer tag', async () => {
  expect(await listNames({ tag: 'classic', name: 'o' })).toEqual([]);
});

test('the last page has no next offset', async () => {
  const { nextOffset } = await getDirectory().listStations({ tag: 'pop' });
  const lastPage = await getDirectory().listStations({ tag: 'pop', offset: nextOffset });
  expect([lastPage.stations.length, lastPage.nextOffset]).toEqual([14, null]);
});

test('a name with URL syntax in it is searched as text', async () => {
  expect(await listNames({ name: '# The Very' })).toHaveLength(1);
});

test('a server that answers with a web page is skipped, and not asked again', async () => {
  context.device.fakes.radio.failingServers.add('all').add('de1');
  await getDirectory().listGenres();
  await getDirectory().listGenres();
  expect(listRequestedServers('/json/tags')).toEqual(['all', 'de1', 'at1', 'at1']);
});

test('after a restart, a discovered server is tried before the built-in ones', async () => {
  const { settingsStore } = context.device.adapters;
  const { setItem } = settingsStore;
  const discovery = new Promise((resolve) => {
    settingsStore.setItem = (key, value) => setItem(key, value).then(resolve);
  });
  await getDirectory().listCountries();
  await discovery;
  await context.restart();

  context.device.fakes.radio.failingServers.add('all').add('nl9');
  await getDirectory().listGenres();
  expect(listRequestedServers('/json/tags')).toEqual(['all', 'nl9', 'de1']);
});

test('when no server answers, the error names the cause', async () => {
  context.device.adapters.network.setConnected(false);
  await expect(getDirectory().listGenres()).rejects.toMatchObject({
    messageKey: 'radio.providerUnreachable',
  });
});
