import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import Illustration from '../artwork/Illustration';
import PillButton from '../controls/PillButton';
import FocusGroup from '../focus/FocusGroup';
import ThemedText from '../ThemedText';

/** The open directory, what it holds, and the button that chooses it. */
const DirectorySummary = ({ name, entries, onPick }) => {
  const { t } = useTranslation();
  const { toDp } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const directoryCount = entries.filter((entry) => entry.isDirectory).length;
  const fileCount = entries.length - directoryCount;

  return (
    <FocusGroup style={padding.horizontal}>
      <View style={styles.card}>
        <View style={styles.description}>
          <Illustration name="directory" size={toDp(56)} />
          <View style={styles.texts}>
            <ThemedText variant="heading" numberOfLines={1}>
              {name}
            </ThemedText>
            <ThemedText variant="metadata" color="secondaryText">
              {joinDetails(
                directoryCount > 0 && t('music.directoryCount', { count: directoryCount }),
                fileCount > 0 && t('picker.fileCount', { count: fileCount }),
              )}
            </ThemedText>
          </View>
        </View>
        <PillButton
          label={t('picker.useDirectory')}
          icon="checkmark"
          variant="primary"
          onPress={onPick}
        />
      </View>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape }) => ({
  card: {
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: isLandscape ? 'center' : 'stretch',
    gap: 12,
    marginBottom: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  description: {
    flex: isLandscape ? 1 : undefined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  texts: { flex: 1 },
}));

export default DirectorySummary;
