import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectoryEntries } from '../../queries/storageQueries';
import { formatSize } from '../../utils/formatSize';
import VirtualGrid from '../lists/VirtualGrid';
import QueryView from '../status/QueryView';
import StatusView from '../status/StatusView';
import DirectorySummary from './DirectorySummary';
import LocationRow from './LocationRow';

const DirectoryListing = ({
  directory,
  preferredLocation,
  isFileAccepted,
  isDirectoryAccepted,
  onOpen,
  onPick,
  onBack,
}) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const entriesQuery = useDirectoryEntries(directory.location);

  const allEntries = entriesQuery.data ?? [];
  const entries = allEntries.filter((entry) => entry.isDirectory || isFileAccepted?.(entry.name));
  const preferredIndex = entries.findIndex(({ location }) => location === preferredLocation);

  useEffect(() => {
    if (preferredIndex >= 0) {
      listRef.current.focusIndex(preferredIndex);
    }
  }, [preferredIndex]);

  const renderEntry = (index) => {
    const entry = entries[index];
    return (
      <LocationRow
        label={entry.name}
        title={entry.name}
        detail={entry.isDirectory ? undefined : formatSize(entry.sizeBytes)}
        icon={entry.isDirectory ? 'folder' : 'document'}
        isDirectory={entry.isDirectory}
        onPress={() => (entry.isDirectory ? onOpen(entry) : onPick(entry))}
      />
    );
  };

  const backAction = { label: t('common.back'), icon: 'arrow-back', onPress: onBack };
  const emptyTexts = isFileAccepted
    ? { title: t('picker.noAcceptedFiles'), message: t('picker.noAcceptedFilesMessage') }
    : { title: t('picker.noDirectories'), message: t('picker.noDirectoriesMessage') };

  return (
    <QueryView query={entriesQuery}>
      {() => (
        <>
          {isDirectoryAccepted && (
            <DirectorySummary
              name={directory.name}
              entries={allEntries}
              onPick={() => onPick(directory)}
            />
          )}
          {entries.length > 0 ? (
            <VirtualGrid ref={listRef} itemCount={entries.length} renderItem={renderEntry} />
          ) : (
            <StatusView
              illustration="directory"
              {...emptyTexts}
              actions={isDirectoryAccepted ? [] : [backAction]}
            />
          )}
        </>
      )}
    </QueryView>
  );
};

export default DirectoryListing;
