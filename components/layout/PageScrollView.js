import { StyleSheet } from 'react-native';

import { usePagePadding } from '../../hooks/usePagePadding';
import FocusScrollView from '../focus/FocusScrollView';

/** A screen's scrolling body for rows and forms, inside the page margins. */
const PageScrollView = ({ contentStyle, children }) => {
  const padding = usePagePadding();

  return (
    <FocusScrollView
      style={styles.page}
      contentContainerStyle={[padding.horizontal, { paddingBottom: padding.bottom }, contentStyle]}
    >
      {children}
    </FocusScrollView>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 } });

export default PageScrollView;
