import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getGameArtwork,
  getGameBackdrop,
  getGameSystemLabel,
} from '../../../components/games/gameCardProps';
import DetailLayout from '../../../components/layout/DetailLayout';
import Banner from '../../../components/status/Banner';
import { useTheme } from '../../../context/ThemeContext';
import { useToast } from '../../../hooks/useToast';
import { useBatterySaveCopies, useRestoreBatterySaveCopy } from '../../../queries/saveStateQueries';
import { findStateToContinue } from '../../../services/games/saves/saveRules';
import { formatTimeAgo } from '../../../utils/formatDate';
import { joinDetails } from '../../../utils/joinDetails';
import { getUnreachableText } from '../../../utils/getUnreachableText';
import BatterySaveCopiesSheet from './BatterySaveCopiesSheet';
import GameSettingsSheet from './GameSettingsSheet';
import SlotGrid from './SlotGrid';
import { useGameLauncher } from './useGameLauncher';

const GameDetail = ({ game, core, states }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const { showToast } = useToast();
  const { launchGame, dialog } = useGameLauncher(game, core);
  const { data: copies = [] } = useBatterySaveCopies(game.id);
  const restoreCopy = useRestoreBatterySaveCopy(game.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const artwork = getGameArtwork(game);
  const stateToContinue = findStateToContinue(states);
  const lastPlayed = game.lastPlayedAt
    ? t('gameDetail.lastPlayed', { timeAgo: formatTimeAgo(game.lastPlayedAt) })
    : t('gameDetail.notPlayed');

  // The main button keeps its key when it becomes Continue, so that it also keeps the focus.
  const actions = [
    {
      key: 'main',
      label: stateToContinue ? t('gameDetail.continue') : t('gameDetail.play'),
      icon: 'play',
      onPress: () => launchGame(stateToContinue),
    },
    stateToContinue && {
      key: 'play',
      label: t('gameDetail.play'),
      icon: 'refresh',
      isInFooter: true,
      onPress: () => launchGame(),
    },
    copies.length > 0 && {
      key: 'copies',
      label: t('saves.copies'),
      icon: 'time-outline',
      onPress: () => setOpenSheet('copies'),
    },
    !game.isOriginal && {
      key: 'settings',
      label: t('gameSettings.title'),
      icon: 'options-outline',
      isIconOnly: true,
      onPress: () => setOpenSheet('settings'),
    },
  ];

  return (
    <>
      <DetailLayout
        poster={{ ...artwork, tileTitle: game.title }}
        // A phone has no poster, so its header shows the box.
        backdrop={isTv ? getGameBackdrop(game) : artwork}
        title={game.title}
        details={joinDetails(getGameSystemLabel(game), game.edition, lastPlayed)}
        overview={game.description}
        notice={!game.isReachable && <Banner icon="alert-circle" text={getUnreachableText(game)} />}
        actions={actions}
      >
        <SlotGrid game={game} states={states} onLoad={launchGame} />
      </DetailLayout>
      {dialog}
      {openSheet === 'settings' && <GameSettingsSheet game={game} onClose={closeSheet} />}
      {openSheet === 'copies' && (
        <BatterySaveCopiesSheet
          copies={copies}
          onRestore={(copy) =>
            restoreCopy(copy, { onSuccess: () => showToast(t('saves.restored')) })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default GameDetail;
