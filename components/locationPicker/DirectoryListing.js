import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectoryEntries } from '../../queries/storageQueries';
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
        title={entry.name}
        icon={entry.isDirectory ? 'folder' : 'document'}
        isDirectory={entry.isDirectory}
        onPress={() => (entry.isDirectory ? onOpen(entry) : onPick(entry))}
      />
    );
  };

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
              title={isFileAccepted ? t('picker.noAcceptedFiles') : t('picker.noDirectories')}
              actions={isDirectoryAccepted ? [] : [{ label: t('common.back'), onPress: onBack }]}
            />
          )}
        </>
      )}
    </QueryView>
  );
};

export default DirectoryListing;
