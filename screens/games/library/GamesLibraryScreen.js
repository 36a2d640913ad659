import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import GridSkeleton from '../../../components/lists/GridSkeleton';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import { useTheme } from '../../../context/ThemeContext';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useGameCounts, useOriginalGames } from '../../../queries/gameQueries';
import { useSources } from '../../../queries/sourceQueries';
import { joinDetails } from '../../../utils/joinDetails';
import GameCard, { GAME_CARD_SHAPE } from './GameCard';
import LibraryIntroduction from './LibraryIntroduction';
import LibraryLinks from './LibraryLinks';
import SourceBanner from './SourceBanner';
import SystemChips from './SystemChips';

const GamesLibraryScreen = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const gridRef = useRef(null);
  const [chosenSystem, setChosenSystem] = useState(null);
  const countsQuery = useGameCounts();
  const originalsQuery = useOriginalGames();
  const sources = useSources('games').data ?? [];
  useDriveMonitor();

  const counts = countsQuery.data ?? {};
  // A system's last game can go while its chip is selected.
  const system = counts[chosenSystem] ? chosenSystem : null;
  const gameCount = counts[system] ?? Object.values(counts).reduce((sum, count) => sum + count, 0);
  const isScanning = sources.some(({ status }) => status === 'scanning');

  return (
    <Screen
      title={t('areas.games')}
      subtitle={joinDetails(
        gameCount > 0 && t('games.count', { count: gameCount }),
        isScanning && t('games.scanning'),
      )}
      actions={isTv && <LibraryLinks />}
    >
      {gameCount > 0 && (
        <SystemChips
          counts={counts}
          system={system}
          onChange={setChosenSystem}
          onJump={(index) => gridRef.current?.focusIndex(index)}
        />
      )}
      <SourceBanner sources={sources} />
      <QueryView
        query={countsQuery.data ? originalsQuery : countsQuery}
        skeleton={<GridSkeleton shape={GAME_CARD_SHAPE} />}
      >
        {(originals) => (
          <VirtualGrid
            // Another system starts at the top.
            key={system}
            ref={gridRef}
            shape={GAME_CARD_SHAPE}
            itemCount={gameCount}
            header={
              system ? null : <LibraryIntroduction originals={originals} hasGames={gameCount > 0} />
            }
            renderItem={(index) => <GameCard system={system} index={index} />}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default GamesLibraryScreen;
