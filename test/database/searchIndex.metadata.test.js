import { DAY_MS } from '../../services/media/runMatching';
import { listSearchResults } from '../support/searchActions';
import { setUpMetadata } from '../support/setUpMetadata';

const app = setUpMetadata();

const search = (text) => listSearchResults(app.database, text);

const setMatch = async (id) => {
  await app.media.setMatch((await app.getFirstTitle()).id, { type: 'film', id });
  await app.media.waitForMatching();
};

describe('a film after Fix Match', () => {
  beforeEach(async () => {
    await app.saveKey();
    await app.scanFiles(['Holiday Tape (2003).mkv']);
    await search('holiday');
    await setMatch(109);
  });

  test('is found by its new title', async () => {
    expect(await search('glass')).toEqual(['film: Glasswing']);
  });

  test('is still found by the name of its file', async () => {
    expect(await search('holiday')).toEqual(['film: Glasswing']);
  });

  test('is no longer found by the title of an earlier match', async () => {
    await search('glass');
    await setMatch(105);
    expect(await search('glass')).toEqual([]);
  });
});

test('an episode is found by its TMDB title until the 180-day drop', async () => {
  await app.scanFiles(['Night Ferry S01E01.mkv']);
  await app.saveKey();
  const [{ episodeTitle }] = await app.listEpisodes();
  expect(await search(episodeTitle)).toEqual([`episode: ${episodeTitle}`]);

  app.fakes.tmdb.setFailure({ status: 503 });
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 181 * DAY_MS);
  await app.restart();

  expect(await search(episodeTitle)).toEqual([]);
});
