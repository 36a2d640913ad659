import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Dialog from '../../../components/overlay/Dialog';
import { useIsScreenActive } from '../../../context/ScreenContext';
import { useToast } from '../../../hooks/useToast';
import { ROUTES } from '../../../navigation/routeNames';
import { getStateCore, isFromOtherCore } from '../../../services/games/saves/saveRules';
import { getSystemName } from '../../../utils/gameSystems';
import { getUnreachableText } from '../../../utils/getUnreachableText';
import OtherCoreDialog from './OtherCoreDialog';

/**
 * Returns `launchGame(state)`, where `state` is optional, and the `dialog` that it may need first.
 * A launch that lacked a core goes ahead when the user comes back from Core Manager with one.
 */
export const useGameLauncher = (game, core) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isScreenActive = useIsScreenActive();
  const { showToast } = useToast();
  const [blockedLaunch, setBlockedLaunch] = useState(null);
  const launchAwaitingCoreRef = useRef(null);
  const hasCore = game.isOriginal || core !== null;

  const openPlayer = (state) =>
    navigation.navigate(ROUTES.gamePlayer, { gameId: game.id, slot: state?.slot });

  const launchGame = (state) => {
    if (!game.isReachable) {
      showToast(getUnreachableText(game));
    } else if (!hasCore || (state && isFromOtherCore(state, getStateCore(game, core)))) {
      setBlockedLaunch({ state });
    } else {
      openPlayer(state);
    }
  };

  const openCoreManager = () => {
    launchAwaitingCoreRef.current = blockedLaunch;
    navigation.navigate(ROUTES.coreManager, { system: game.system });
  };

  const continueLaunch = useEffectEvent(() => {
    const launch = launchAwaitingCoreRef.current;
    launchAwaitingCoreRef.current = null;
    if (launch) launchGame(launch.state);
  });
  useEffect(() => {
    if (hasCore && isScreenActive) continueLaunch();
  }, [hasCore, isScreenActive]);

  const closeDialog = () => setBlockedLaunch(null);
  const renderDialog = ({ state }) =>
    hasCore ? (
      <OtherCoreDialog
        game={game}
        state={state}
        stateCore={getStateCore(game, core)}
        onLoad={() => openPlayer(state)}
        onClose={closeDialog}
      />
    ) : (
      <Dialog
        title={t('gameDetail.addCore')}
        message={t('gameDetail.addCoreMessage', { system: getSystemName(game.system) })}
        actions={[
          { label: t('common.cancel') },
          {
            label: t('gameDetail.openCoreManager'),
            variant: 'primary',
            isPreferred: true,
            onPress: openCoreManager,
          },
        ]}
        onClose={closeDialog}
      />
    );

  return { launchGame, dialog: blockedLaunch && renderDialog(blockedLaunch) };
};
