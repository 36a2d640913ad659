import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/controls/IconButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { MAXIMUM_SERVINGS, MINIMUM_SERVINGS } from '../../../utils/recipes/servings';

const ServingsStepper = ({ servings, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FocusGroup style={styles.stepper}>
      <IconButton
        variant="primary"
        icon="remove"
        label={t('recipes.fewerServings')}
        isDisabled={servings <= MINIMUM_SERVINGS}
        style={styles.button}
        onPress={() => onChange(servings - 1)}
      />
      <ThemedText aria-live="polite" variant="button" isTabular style={styles.value}>
        {t('recipes.servings', { count: servings })}
      </ThemedText>
      <IconButton
        variant="primary"
        icon="add"
        label={t('recipes.moreServings')}
        isDisabled={servings >= MAXIMUM_SERVINGS}
        style={styles.button}
        onPress={() => onChange(servings + 1)}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: isTv ? { width: 36, height: 36 } : {},
  // A fixed width keeps the buttons still as the number changes.
  value: { minWidth: 90, textAlign: 'center' },
}));

export default ServingsStepper;
