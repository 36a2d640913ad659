import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ProgressBar from '../../../components/status/ProgressBar';
import ThemedText from '../../../components/ThemedText';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { useTagProgress } from '../../../queries/musicQueries';
import { createStylesHook } from '../../../styles/createStylesHook';

const TagProgress = () => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();
  const progress = useTagProgress();

  return (
    progress && (
      <View style={[styles.row, padding.horizontal]}>
        <ThemedText variant="caption" color="secondaryText" isTabular style={styles.text}>
          {t('music.readingTags', { ...progress })}
        </ThemedText>
        <ProgressBar progress={progress.readCount / progress.totalCount} style={styles.bar} />
      </View>
    )
  );
};

const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  text: { flexShrink: 1 },
  bar: { flex: 1, minWidth: 48 },
}));

export default TagProgress;
