import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/status/QueryView';
import StatusView from '../../../components/status/StatusView';
import { useSaveStates } from '../../../queries/saveStateQueries';
import { findLastSavedState } from '../../../services/games/saves/saveRules';
import { getErrorText } from '../../../utils/getErrorText';

/** Says why a game did not start, or stopped, and offers a way back into it. */
const GameFailure = ({ gameId, slot, error, hasStarted, onRelaunch, onExit }) => {
  const { t } = useTranslation();
  const statesQuery = useSaveStates(gameId);

  const listRelaunches = (states) => {
    const fromStart = { label: t('gamePlayer.startAgain'), icon: 'refresh', slot: null };
    if (!hasStarted) {
      return [
        error.code === 'stateRejected'
          ? fromStart
          : { label: t('common.retry'), icon: 'refresh', slot },
      ];
    }
    const state = findLastSavedState(states);
    return state
      ? [{ label: t('gamePlayer.loadLastSave'), icon: 'play', slot: state.slot }, fromStart]
      : [fromStart];
  };

  return (
    <Screen hasMiniPlayer={false}>
      <QueryView query={statesQuery}>
        {(states) => (
          <StatusView
            illustration="error"
            title={hasStarted ? t('gamePlayer.stopped') : t('gamePlayer.notStarted')}
            message={getErrorText(error)}
            actions={[
              ...listRelaunches(states).map(({ label, icon, slot: relaunchSlot }) => ({
                label,
                icon,
                onPress: () => onRelaunch(relaunchSlot),
              })),
              { label: t('gamePlayer.quit'), onPress: onExit },
            ]}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default GameFailure;
