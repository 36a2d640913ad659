import { useTranslation } from 'react-i18next';

import { getAccessHelpKey } from '../../../components/locationPicker/getAccessHelpKey';
import { useVolumes } from '../../../queries/storageQueries';
import { useAccessCheck } from '../../../queries/systemCheckQueries';
import { describeQuery, getStatus } from './checkStatus';

/** Selecting a refused access calls `showDialog` with the Dialog props that offer to allow it. */
export const useFileChecks = (showDialog) => {
  const { t } = useTranslation();
  const videoAccess = useAccessCheck('video');
  const gamesAccess = useAccessCheck('games');
  const musicAccess = useAccessCheck('music');
  const volumesQuery = useVolumes();

  const describeAccess = ({ kind, query, requestAccess, openSettings }, title) => {
    const message = t(getAccessHelpKey(kind));
    const actions = [
      { label: t('systemCheck.allow'), variant: 'primary', onPress: requestAccess },
      { label: t('picker.openSettings'), onPress: openSettings },
      { label: t('common.cancel') },
    ];
    return {
      title,
      advice: t('systemCheck.accessAdvice'),
      onPress: query.data ? undefined : () => showDialog({ title, message, actions }),
      ...describeQuery(t, query, (hasAccess) => ({
        status: getStatus(hasAccess),
        value: hasAccess ? t('systemCheck.allowed') : t('systemCheck.notAllowed'),
      })),
    };
  };

  const describeVolumes = (volumes) => {
    const names = volumes.filter(({ isRemovable }) => isRemovable).map(({ name }) => name);
    return names.length > 0
      ? { status: 'pass', value: names.join(', ') }
      : { status: 'untested', value: t('systemCheck.noDrives') };
  };

  return [
    describeAccess(videoAccess, t('systemCheck.videoAccess')),
    describeAccess(musicAccess, t('systemCheck.musicAccess')),
    describeAccess(gamesAccess, t('systemCheck.gamesAccess')),
    {
      title: t('systemCheck.drives'),
      advice: t('systemCheck.drivesAdvice'),
      ...describeQuery(t, volumesQuery, describeVolumes),
    },
  ];
};
