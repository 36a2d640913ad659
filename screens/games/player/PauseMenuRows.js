import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import ChoiceRow from '../../../components/controls/ChoiceRow';
import ListRow from '../../../components/controls/ListRow';
import SwitchRow from '../../../components/controls/SwitchRow';
import { useTheme } from '../../../context/ThemeContext';
import SoundtrackRows from './SoundtrackRows';

/** Quit stays in the first five rows, which a TV shows without scrolling. */
const PauseMenuRows = ({ session, isQuitting, onOpenSheet, onQuit }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const { game, canFastForward, canRewind, isFastForwarding, discCount, discIndex } = useStore(
    session.store,
  );
  // A remote has neither key. The original games need only its D-pad and OK.
  const hasRemoteKeys = isTv && !game.isOriginal;

  const getLinkProps = (sheetName) => ({
    trailingIcon: 'chevron-forward',
    isDisabled: isQuitting,
    onPress: () => onOpenSheet(sheetName),
  });

  return (
    <>
      <ListRow
        icon="play"
        title={t('gamePlayer.resume')}
        isDisabled={isQuitting}
        onPress={session.resume}
      />
      <ListRow icon="save-outline" title={t('saves.save')} {...getLinkProps('save')} />
      <ListRow icon="albums-outline" title={t('saves.load')} {...getLinkProps('load')} />
      <ListRow
        icon="game-controller-outline"
        title={t('controllers.title')}
        {...getLinkProps('controllers')}
      />
      <ListRow
        icon="exit-outline"
        title={t('gamePlayer.quit')}
        value={isQuitting && t('gamePlayer.saving')}
        isDisabled={isQuitting}
        onPress={onQuit}
      />
      {hasRemoteKeys && (
        <ListRow
          icon="caret-forward-circle-outline"
          title={t('gamePlayer.pressStart')}
          onPress={() => session.pressControl('start')}
        />
      )}
      {hasRemoteKeys && game.system !== 'n64' && (
        <ListRow
          icon="remove-circle-outline"
          title={t('gamePlayer.pressSelect')}
          onPress={() => session.pressControl('select')}
        />
      )}
      <SoundtrackRows />
      {discCount > 1 && (
        <ChoiceRow
          icon="disc-outline"
          title={t('gamePlayer.swapDisc')}
          choices={Array.from({ length: discCount }, (_, index) => ({
            value: index,
            title: t('gamePlayer.disc', { number: index + 1 }),
          }))}
          value={discIndex}
          onChange={session.swapDisc}
        />
      )}
      {canFastForward && (
        <SwitchRow
          icon="play-forward-outline"
          title={t('gamePage.controls.fastForward')}
          detail={isTv && t('gamePlayer.fastForwardHint')}
          isOn={isFastForwarding}
          onChange={session.setFastForward}
        />
      )}
      {canRewind && (
        <ListRow
          icon="play-back-outline"
          title={t('gamePlayer.rewind')}
          detail={isTv && t('gamePlayer.rewindHint')}
          onPress={session.rewind}
        />
      )}
      {!game.isOriginal && (
        <ListRow
          icon="options-outline"
          title={t('gameSettings.title')}
          {...getLinkProps('settings')}
        />
      )}
    </>
  );
};

export default PauseMenuRows;
