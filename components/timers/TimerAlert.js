import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useRecipe } from '../../queries/recipeQueries';
import { useTimerActions } from '../../queries/timerQueries';
import { createStylesHook } from '../../styles/createStylesHook';
import { createFont } from '../../styles/typography';
import { formatTimeOfDay } from '../../utils/formatDate';
import { joinDetails } from '../../utils/joinDetails';
import Illustration from '../artwork/Illustration';
import PillButton from '../controls/PillButton';
import Overlay from '../overlay/Overlay';
import ThemedText from '../ThemedText';
import { EXTENSION_SEC, getTimerDetails } from './describeTimer';

/** The step after the timer's, unless there is none or the cook is already past it. */
const getNextStep = ({ stepIndex }, recipe) =>
  recipe && recipe.stepIndex <= stepIndex + 1 ? recipe.steps[stepIndex + 1] : undefined;

/** Covers the screen for a finished `timer`. `onOpenStep` receives `{ mealId, stepIndex }`. */
const TimerAlert = ({ timer, onOpenStep }) => {
  const { t } = useTranslation();
  const { isLandscapePhone, toDp } = useTheme();
  const styles = useStyles();
  const { extendTimer, removeTimer } = useTimerActions();
  const { data: recipe } = useRecipe(timer.mealId);
  const nextStep = getNextStep(timer, recipe);
  const endTime = t('timers.endedAt', { time: formatTimeOfDay(timer.deadlineMs) });

  const dismissTimer = () => removeTimer(timer.id);

  const openRecipe = () => {
    const stepIndex = nextStep ? timer.stepIndex + 1 : recipe.stepIndex;
    onOpenStep({ mealId: timer.mealId, stepIndex });
    dismissTimer();
  };

  return (
    <Overlay onClose={dismissTimer}>
      <View role="alertdialog" aria-label={t('timers.finished')} style={styles.alert}>
        {!isLandscapePhone && <Illustration name="timer" size={toDp(130)} />}
        <ThemedText role="heading" color="onWarning" style={[styles.text, styles.title]}>
          {t('timers.finished')}
        </ThemedText>
        <ThemedText variant="title" color="onWarning" numberOfLines={1} style={styles.text}>
          {timer.label}
        </ThemedText>
        <ThemedText variant="cardTitle" color="onWarning" style={styles.text}>
          {joinDetails(getTimerDetails(timer), endTime)}
        </ThemedText>
        {nextStep && (
          <ThemedText color="onWarning" numberOfLines={2} style={[styles.text, styles.nextStep]}>
            {joinDetails(t('timers.step', { number: timer.stepIndex + 2 }), nextStep)}
          </ThemedText>
        )}
        <View style={styles.actions}>
          {recipe && (
            <PillButton
              isPreferred
              variant="primary"
              icon="arrow-forward"
              label={nextStep ? t('timers.nextStep') : t('timers.backToRecipe')}
              style={styles.action}
              onPress={openRecipe}
            />
          )}
          <PillButton
            icon="add"
            label={t('timers.addMinute')}
            style={styles.action}
            onPress={() => extendTimer(timer.id, EXTENSION_SEC)}
          />
          <PillButton
            icon="checkmark"
            label={t('timers.dismiss')}
            style={styles.action}
            onPress={dismissTimer}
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
  nextStep: { maxWidth: 560, marginTop: 6 },
  // The buttons keep their usual colours, which need the page's background behind them.
  actions: {
    flexDirection: isLandscape ? 'row' : 'column',
    gap: 10,
    marginTop: 20,
    padding: 12,
    borderRadius: 36,
    backgroundColor: colors.background,
  },
  action: { minWidth: isLandscape ? 170 : 240, flexShrink: 1 },
}));

export default TimerAlert;
