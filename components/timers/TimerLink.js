import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/ThemeContext';
import { ROUTES } from '../../navigation/routeNames';
import { useTimers } from '../../queries/timerQueries';
import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../styles/metrics';
import FocusableView from '../focus/FocusableView';
import { describeTimer } from './describeTimer';
import TimerSummary from './TimerSummary';

/** Leads to the step of the soonest timer: a chip in a TV's status bar, and a bar on a phone. */
const TimerLink = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { isTv } = useTheme();
  const styles = useStyles();
  const timers = useTimers();

  // Cook mode lists every timer itself.
  if (timers.length === 0 || route.name === ROUTES.cookMode) {
    return null;
  }
  const [{ mealId, stepIndex }] = timers;
  const restingColors = isTv ? { color: 'text', iconColor: 'warning' } : { color: 'onWarning' };

  return (
    <FocusableView
      label={t('timers.running', { description: describeTimer(timers[0]) })}
      isLastResort
      style={[styles.link, isTv ? styles.chip : styles.bar, style]}
      focusedStyle={styles.focused}
      onPress={() => navigation.navigate(ROUTES.cookMode, { mealId, stepIndex })}
    >
      {(isFocused) => (
        <TimerSummary timers={timers} {...(isFocused ? { color: 'onFocus' } : restingColors)} />
      )}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  link: { flexDirection: 'row', alignItems: 'center' },
  chip: {
    gap: 6,
    height: 28,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.navy,
  },
  bar: {
    gap: 10,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADII.large,
    backgroundColor: colors.warning,
  },
  focused: { backgroundColor: colors.focus },
}));

export default TimerLink;
