import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagePadding } from '../../hooks/usePagePadding';
import { useDirectoryEntries } from '../../queries/storageQueries';
import { createStylesHook } from '../../styles/createStylesHook';
import ListRow from '../controls/ListRow';
import PillButton from '../controls/PillButton';
import FocusGroup from '../focus/FocusGroup';
import VirtualGrid from '../lists/VirtualGrid';
import QueryView from '../status/QueryView';
import StatusView from '../status/StatusView';
import ThemedText from '../ThemedText';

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
  const padding = usePagePadding();
  const styles = useStyles();
  const listRef = useRef(null);
  const entriesQuery = useDirectoryEntries(directory.location);

  const allEntries = entriesQuery.data ?? [];
  const fileCount = allEntries.filter((entry) => !entry.isDirectory).length;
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
      <ListRow
        title={entry.name}
        icon={entry.isDirectory ? 'folder-outline' : 'document-outline'}
        trailingIcon={entry.isDirectory ? 'chevron-forward' : undefined}
        onPress={() => (entry.isDirectory ? onOpen(entry) : onPick(entry))}
      />
    );
  };

  return (
    <QueryView query={entriesQuery}>
      {() => (
        <>
          {isDirectoryAccepted && (
            <FocusGroup style={[styles.toolbar, padding.horizontal]}>
              <PillButton
                label={t('picker.useDirectory')}
                icon="checkmark"
                variant="primary"
                onPress={() => onPick(directory)}
              />
              <ThemedText variant="metadata" color="secondaryText">
                {t('picker.fileCount', { count: fileCount })}
              </ThemedText>
            </FocusGroup>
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

const useStyles = createStylesHook(() => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingBottom: 8 },
}));

export default DirectoryListing;
