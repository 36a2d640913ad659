import { listUnfetchedEpisodes } from '../../database/matchRepository';
import { saveEpisodes, saveMatch } from '../../database/providerMetadataRepository';
import { lookUpTitle } from './lookUpTitle';

/** Replaces the match of `title`. The previous images go last, so a failure loses no picture. */
export const replaceMatch = async ({ database, imageCache }, title, match) => {
  await saveMatch(database, title.id, match);
  await imageCache.removeTitleImages(title);
};

const fetchRecord = async (tmdb, title) => {
  if (title.needsLookup) {
    return lookUpTitle(tmdb, title);
  }
  const match = { id: title.matchId, type: title.matchType };
  // A record that TMDB has deleted keeps its match, without text.
  return (await tmdb.getTitle(match.type, match.id)) ?? match;
};

const updateEpisodes = async ({ database, tmdb }, titleId, showId) => {
  const items = await listUnfetchedEpisodes(database, titleId);
  for (const season of new Set(items.map((item) => item.season))) {
    const records = await tmdb.listEpisodes(showId, season);
    const episodes = items
      .filter((item) => item.season === season)
      .map(({ itemId, episode }) => ({
        itemId,
        record: records.find((record) => record.episode === episode),
      }));
    await saveEpisodes(database, titleId, episodes);
  }
};

/**
 * Fetches what `title`, a result of getMatchState, lacks: its match, current details and the text
 * of its episodes. Each step is saved, so an interrupted title continues where it stopped.
 */
export const updateTitleText = async (context, title) => {
  const { tmdb, language, staleBefore } = context;
  let match = { id: title.matchId, type: title.matchType };

  const isStale = (title.fetchedAt ?? 0) < staleBefore || title.language !== language;
  if (title.needsLookup || isStale) {
    match = await fetchRecord(tmdb, title);
    await replaceMatch(context, title, { record: match, language, isManual: title.isManual });
  }
  if (match?.type === 'show') {
    await updateEpisodes(context, title.id, match.id);
  }
};
