import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { useRemainingMatchCount } from '../../../queries/metadataQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';

/** Shows that matching is running. An upright phone has room for the count only. */
const MatchProgress = () => {
  const { t } = useTranslation();
  const { colors, isLandscape } = useTheme();
  const styles = useStyles();
  const remainingCount = useRemainingMatchCount();

  if (remainingCount === 0) {
    return null;
  }
  const text = t('tmdb.matching', { count: remainingCount });
  return (
    <View role="progressbar" accessible aria-label={text} style={styles.pill}>
      <ActivityIndicator size="small" color={colors.accent} />
      <ThemedText variant="caption" isTabular numberOfLines={1}>
        {isLandscape ? text : remainingCount}
      </ThemedText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    marginRight: isTv ? 12 : 0,
    paddingLeft: 7,
    paddingRight: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
}));

export default MatchProgress;
