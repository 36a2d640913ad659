import { useTranslation } from 'react-i18next';

import QueryView from '../../../components/status/QueryView';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useCore } from '../../../queries/coreQueries';
import { useGame } from '../../../queries/gameQueries';
import { useSaveStates } from '../../../queries/saveStateQueries';
import GameDetail from './GameDetail';

const GameDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const gameQuery = useGame(gameId);
  const statesQuery = useSaveStates(gameId);
  const coreQuery = useCore(gameQuery.data?.system ?? null);
  useDriveMonitor();

  return (
    <QueryView
      query={gameQuery}
      emptyStatus={{
        illustration: 'drive',
        title: t('gameDetail.missingTitle'),
        message: t('gameDetail.missingMessage'),
        actions: [{ label: t('common.back'), onPress: () => navigation.goBack() }],
      }}
    >
      {(game) => (
        <QueryView query={coreQuery}>
          {(core) => (
            <QueryView query={statesQuery}>
              {(states) => <GameDetail key={game.id} game={game} core={core} states={states} />}
            </QueryView>
          )}
        </QueryView>
      )}
    </QueryView>
  );
};

export default GameDetailScreen;
