import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import IconButton from '../../../components/controls/IconButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';

// About the smallest offset that a viewer notices.
const DELAY_STEP_MS = 250;

const formatSeconds = (delayMs, language) =>
  `${delayMs > 0 ? '+' : ''}${(delayMs / 1000).toLocaleString(language)}`;

const SubtitleDelayRow = ({ session }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const delayMs = useStore(session.store, (state) => state.subtitleDelayMs);

  return (
    <FocusGroup style={styles.row}>
      <Icon name="time-outline" size={22} style={styles.icon} />
      <ThemedText variant="label" style={styles.title}>
        {t('player.delay')}
      </ThemedText>
      <IconButton
        icon="remove"
        label={t('player.delayEarlier')}
        onPress={() => session.adjustSubtitleDelay(-DELAY_STEP_MS)}
      />
      <ThemedText variant="metadata" color="secondaryText" isTabular style={styles.value}>
        {t('player.seconds', { seconds: formatSeconds(delayMs, i18n.language) })}
      </ThemedText>
      <IconButton
        icon="add"
        label={t('player.delayLater')}
        onPress={() => session.adjustSubtitleDelay(DELAY_STEP_MS)}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ metrics }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: metrics.rowHeight,
    marginRight: -12,
  },
  icon: { marginRight: 14 },
  title: { flex: 1 },
  value: { minWidth: 56, textAlign: 'center' },
}));

export default SubtitleDelayRow;
