import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import { useServices } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../styles/createStylesHook';

/** Play and Shuffle for `trackIds`, and the button that opens their queue options. */
const PlayButtons = ({ title, trackIds, isDisabled = false, style, onOpenOptions }) => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const styles = useStyles();

  return (
    <FocusGroup style={[styles.buttons, style]}>
      <PillButton
        variant="primary"
        icon="play"
        label={t('audio.play')}
        isPreferred
        isDisabled={isDisabled}
        style={styles.button}
        onPress={() => audio.playTracks(trackIds)}
      />
      <PillButton
        icon="shuffle"
        label={t('audio.shuffle')}
        isDisabled={isDisabled}
        style={styles.button}
        onPress={() => audio.playTracks(trackIds, { isShuffled: true })}
      />
      <IconButton
        variant="filled"
        icon="ellipsis-horizontal"
        iconSize={20}
        label={t('common.optionsFor', { title })}
        isDisabled={isDisabled}
        onPress={() => onOpenOptions({ title, trackIds })}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  button: { flexShrink: 1, flexGrow: isTv ? 0 : 1 },
}));

export default PlayButtons;
