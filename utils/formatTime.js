import i18next from 'i18next';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats a playback position as "1:02" or "1:02:03". */
export const formatTimestamp = (totalSec) => {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = padTwoDigits(wholeSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

/** Formats a length as "1 h 52 min", rounded to at least one minute. */
export const formatDuration = (totalSec) => {
  const totalMinutes = Math.max(1, Math.round(totalSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18next.t('time.minutes', { minutes });
  }
  return minutes === 0
    ? i18next.t('time.hours', { hours })
    : i18next.t('time.hoursAndMinutes', { hours, minutes });
};
