import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAccessSettings, useStorageAccess } from '../../queries/storageQueries';
import QueryView from '../status/QueryView';
import DirectoryListing from './DirectoryListing';
import { getAccessHelpKey } from './getAccessHelpKey';
import VolumeList from './VolumeList';

/** Snug's own browser: the permission request, then the volumes, then one directory at a time. */
const DirectoryBrowser = ({
  accessKind,
  ancestors,
  systemPickerAction,
  onChangeAncestors,
  ...listingProps
}) => {
  const { t } = useTranslation();
  const accessQuery = useStorageAccess(accessKind);
  const openAccessSettings = useOpenAccessSettings(accessKind);
  // After Back, focus returns to the entry that was opened at that depth.
  const [openedLocations, setOpenedLocations] = useState([]);
  const directory = ancestors.at(-1);

  const navigationProps = {
    preferredLocation: openedLocations[ancestors.length],
    onOpen: (entry) => {
      const newAncestors = [...ancestors, entry];
      setOpenedLocations(newAncestors.map(({ location }) => location));
      onChangeAncestors(newAncestors);
    },
  };

  const accessStatus = {
    illustration: 'access',
    title: t('picker.accessNeeded'),
    message: t(getAccessHelpKey(accessKind)),
    actions: [
      { label: t('common.retry'), icon: 'refresh', onPress: () => accessQuery.refetch() },
      { label: t('picker.openSettings'), icon: 'settings-outline', onPress: openAccessSettings },
      systemPickerAction,
    ],
  };

  return (
    <QueryView query={accessQuery} emptyStatus={accessStatus}>
      {() =>
        directory ? (
          <DirectoryListing
            key={directory.location}
            directory={directory}
            {...navigationProps}
            {...listingProps}
          />
        ) : (
          <VolumeList systemPickerAction={systemPickerAction} {...navigationProps} />
        )
      }
    </QueryView>
  );
};

export default DirectoryBrowser;
