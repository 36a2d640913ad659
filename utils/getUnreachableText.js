import i18next from 'i18next';

/** Returns what the user must do to play a film, a track or a game whose source cannot be read. */
export const getUnreachableText = ({ sourceStatus, sourceLabel: label }) =>
  sourceStatus === 'accessNeeded'
    ? i18next.t('player.failures.accessNeededMessage', { label })
    : i18next.t('common.connectDrive', { label });
