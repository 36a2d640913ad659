import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useTimerActions, useTimers } from '../../queries/timerQueries';
import { createStylesHook } from '../../styles/createStylesHook';
import { createFont } from '../../styles/typography';
import Illustration from '../artwork/Illustration';
import PillButton from '../controls/PillButton';
import Overlay from '../overlay/Overlay';
import ThemedText from '../ThemedText';
import { EXTENSION_SEC, getTimerDetails } from './describeTimer';

/**
 * Covers the screen while a timer is finished, until the user dismisses or extends it. Several
 * finished timers show in turn. Render it once.
 */
const TimerAlert = () => {
  const { t } = useTranslation();
  const { isLandscape, isTv, toDp } = useTheme();
  const styles = useStyles();
  const { extendTimer, removeTimer } = useTimerActions();
  const timer = useTimers().find(({ isFinished }) => isFinished);

  if (!timer) {
    return null;
  }
  const dismissTimer = () => removeTimer(timer.id);

  return (
    <Overlay key={timer.id} onClose={dismissTimer}>
      <View role="alertdialog" aria-label={t('timers.finished')} style={styles.alert}>
        {(isTv || !isLandscape) && <Illustration name="timer" size={toDp(170)} />}
        <ThemedText role="heading" color="onWarning" style={[styles.text, styles.title]}>
          {t('timers.finished')}
        </ThemedText>
        <ThemedText variant="title" color="onWarning" numberOfLines={2} style={styles.text}>
          {timer.label}
        </ThemedText>
        <ThemedText variant="subtitle" color="onWarning" style={styles.text}>
          {getTimerDetails(timer)}
        </ThemedText>
        <View style={styles.actions}>
          <PillButton
            variant="primary"
            icon="checkmark"
            label={t('timers.dismiss')}
            style={styles.action}
            onPress={dismissTimer}
          />
          <PillButton
            icon="add"
            label={t('timers.addMinute')}
            style={styles.action}
            onPress={() => extendTimer(timer.id, EXTENSION_SEC)}
          />
        </View>
      </View>
    </Overlay>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isTv }) => ({
  alert: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    backgroundColor: colors.warning,
  },
  text: { maxWidth: 720, textAlign: 'center' },
  title: isTv ? createFont(64, 72, 800) : createFont(44, 52, 800),
  // The buttons keep their usual colours, which need the page's background behind them.
  actions: {
    flexDirection: isLandscape ? 'row' : 'column',
    gap: 10,
    marginTop: 20,
    padding: 12,
    borderRadius: 36,
    backgroundColor: colors.background,
  },
  action: { minWidth: 220 },
}));

export default TimerAlert;
