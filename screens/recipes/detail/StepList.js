import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FocusableView from '../../../components/focus/FocusableView';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { formatTimerLength } from '../../../components/timers/describeTimer';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { findDurations } from '../../../utils/recipes/findDurations';
import StepText from '../StepText';

const StepRow = ({ step, number, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FocusableView
      label={t('recipes.stepLabel', { number, step })}
      pressedScale={0.99}
      style={styles.row}
      focusedStyle={styles.focusedRow}
      onPress={onPress}
    >
      {(isFocused) => (
        <>
          <ThemedText
            variant="subtitle"
            color={isFocused ? 'onFocus' : 'accentText'}
            isTabular
            style={styles.number}
          >
            {number}
          </ThemedText>
          <View style={styles.texts}>
            <StepText step={step} color={isFocused ? 'onFocus' : 'text'} />
            <DurationBadges step={step} />
          </View>
        </>
      )}
    </FocusableView>
  );
};

const DurationBadges = ({ step }) => {
  const styles = useStyles();
  const durationsSec = useMemo(() => findDurations(step), [step]);
  return (
    durationsSec.length > 0 && (
      <View style={styles.badges}>
        {durationsSec.map((durationSec) => (
          <View key={durationSec} style={styles.badge}>
            <Icon name="timer-outline" size={14} color="onWarning" />
            <ThemedText variant="badge" color="onWarning">
              {formatTimerLength(durationSec)}
            </ThemedText>
          </View>
        ))}
      </View>
    )
  );
};

/** The numbered steps, and the provider's credit. Pressing a step calls `onSelect(stepIndex)`. */
const StepList = ({ steps, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} number={index + 1} onPress={() => onSelect(index)} />
      ))}
      <ThemedText variant="caption" color="secondaryText" style={styles.credit}>
        {t('recipes.credit')}
      </ThemedText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  list: { gap: isTv ? 6 : 8 },
  row: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    paddingRight: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  focusedRow: { backgroundColor: colors.focus },
  number: { minWidth: 24, marginTop: -2, textAlign: 'center' },
  texts: { flex: 1, gap: 6 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.warning,
  },
  credit: { marginTop: 6 },
}));

export default StepList;
