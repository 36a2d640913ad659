import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsScreenActive } from '../../context/ScreenContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTimers } from '../../queries/timerQueries';
import { applyOpacity, BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import Icon from '../Icon';
import { describeTimer } from './describeTimer';
import TimerCountdown from './TimerCountdown';

/** The soonest timer in the top corner of a player. It takes neither focus nor touches. */
const TimerBadge = ({ style }) => {
  const { t } = useTranslation();
  const isScreenActive = useIsScreenActive();
  const padding = usePagePadding();
  const styles = useStyles();
  const [timer] = useTimers();

  if (!timer || !isScreenActive) {
    return null;
  }
  return (
    <View
      role="timer"
      aria-label={t('timers.running', { description: describeTimer(timer) })}
      style={[styles.badge, { top: padding.top, right: padding.right }, style]}
    >
      <Icon name="timer-outline" size={16} color={BRAND_COLORS.amber} />
      <TimerCountdown
        deadlineMs={timer.deadlineMs}
        variant="cardTitle"
        color={BRAND_COLORS.cream}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    marginTop: isTv ? 0 : 10,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(BRAND_COLORS.midnight, 0.8),
    pointerEvents: 'none',
  },
}));

export default TimerBadge;
