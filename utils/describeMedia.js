import i18next from 'i18next';

import { formatTimeOfDay } from './formatDate';
import { formatDuration } from './formatTime';
import { joinDetails } from './joinDetails';
import { isResumable } from './playbackRules';

// Text about a playable item (a film or an episode), or a title (a film or a show).

const getRemainingSec = (item) =>
  isResumable(item) ? item.durationSec - item.positionSec : item.durationSec;

/** From 0 to 1; 0 unless the item can be resumed. */
export const getResumeProgress = (item) =>
  isResumable(item) ? item.positionSec / item.durationSec : 0;

/** "4", or "11–12" for a file of two episodes. */
export const formatEpisodeNumber = ({ episode, lastEpisode }) =>
  lastEpisode > episode ? `${episode}–${lastEpisode}` : String(episode);

/** "S2 E4", or null for a film. */
export const formatEpisodeCode = (item) =>
  item.kind === 'episode'
    ? i18next.t('media.episodeCode', { season: item.season, number: formatEpisodeNumber(item) })
    : null;

/** "31 min left" for a started item, else its length, or null when that is unknown. */
export const formatTimeLeft = (item) => {
  if (!item.durationSec) {
    return null;
  }
  const duration = formatDuration(getRemainingSec(item));
  return isResumable(item) ? i18next.t('time.left', { duration }) : duration;
};

/** "Ends at 21:31" if the item were played from `nowMs`, or null when its length is unknown. */
export const formatEndTime = (item, nowMs) =>
  item.durationSec
    ? i18next.t('time.endsAt', { time: formatTimeOfDay(nowMs + getRemainingSec(item) * 1000) })
    : null;

/** "1996 · 1 h 52 min · Drama". `length` replaces the running time, as a show's season count does. */
export const formatFacts = ({ year, durationSec, genres }, length) =>
  joinDetails(
    year,
    length ?? (durationSec > 0 && formatDuration(durationSec)),
    genres.slice(0, 2).join(', '),
  );

/** "Play", "Resume" or "Resume S2 E4". */
export const formatPlayLabel = (item) => {
  const episode = formatEpisodeCode(item);
  if (isResumable(item)) {
    return episode ? i18next.t('media.resumeEpisode', { episode }) : i18next.t('media.resume');
  }
  return episode ? i18next.t('media.playEpisode', { episode }) : i18next.t('media.play');
};
