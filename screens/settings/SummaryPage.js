import { View } from 'react-native';

import FocusGroup from '../../components/focus/FocusGroup';
import FocusScrollView from '../../components/focus/FocusScrollView';
import PageScrollView from '../../components/layout/PageScrollView';
import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';

/** Scrolling rows under a `summary`. On a TV the summary stays in view at their left. */
const SummaryPage = ({ summary, children }) => {
  const { isTv } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();

  if (!isTv) {
    return (
      <PageScrollView>
        <View style={styles.summary}>{summary}</View>
        {children}
      </PageScrollView>
    );
  }
  return (
    <View style={[styles.columns, padding.horizontal]}>
      <View style={styles.summary}>{summary}</View>
      <FocusGroup trappedDirections={['left', 'right', 'down']} style={styles.rows}>
        <FocusScrollView contentContainerStyle={{ paddingBottom: padding.bottom }}>
          {children}
        </FocusScrollView>
      </FocusGroup>
    </View>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  columns: { flex: 1, flexDirection: 'row', gap: 40 },
  summary: { gap: 8, paddingTop: 12, paddingBottom: 8, ...(isTv && { width: 260 }) },
  rows: { flex: 1 },
}));

export default SummaryPage;
