import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import GridSkeleton from '../../../components/lists/GridSkeleton';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import { useTheme } from '../../../context/ThemeContext';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useIsMatching } from '../../../queries/metadataQueries';
import LibraryCard from './LibraryCard';
import LibraryToolbar from './LibraryToolbar';
import MatchProgress from './MatchProgress';
import { useLibrary } from './useLibrary';
import WatchlistLink from './WatchlistLink';

const MediaLibraryScreen = () => {
  const { t } = useTranslation();
  const { isLandscape } = useTheme();
  const isMatching = useIsMatching();
  const gridRef = useRef(null);
  const { libraryQuery, changeQuery, countQuery, countText, emptyStatus, hasTitles } = useLibrary();
  useDriveMonitor();

  return (
    <Screen
      title={t('areas.media')}
      // An upright phone has room for either the count or the progress of matching.
      subtitle={isMatching && !isLandscape ? null : countText}
      actions={
        hasTitles && (
          <>
            <MatchProgress />
            <WatchlistLink />
          </>
        )
      }
    >
      {hasTitles && (
        <LibraryToolbar
          libraryQuery={libraryQuery}
          canJump={countQuery.data > 0}
          onChange={changeQuery}
          onJump={(index) => gridRef.current?.focusIndex(index)}
        />
      )}
      <QueryView
        query={countQuery}
        emptyStatus={emptyStatus}
        skeleton={<GridSkeleton shape="poster" />}
      >
        {(titleCount) => (
          <VirtualGrid
            // Another query starts at the top.
            key={JSON.stringify(libraryQuery)}
            ref={gridRef}
            shape="poster"
            itemCount={titleCount}
            renderItem={(index) => <LibraryCard libraryQuery={libraryQuery} index={index} />}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default MediaLibraryScreen;
