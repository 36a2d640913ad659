import { KeyboardAvoidingView } from 'react-native';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import FocusScrollView from '../focus/FocusScrollView';

/** A screen's scrolling body for rows and forms, inside the page margins and above the keyboard. */
const PageScrollView = ({ contentStyle, children }) => {
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <FocusScrollView
        contentContainerStyle={[
          padding.horizontal,
          { paddingBottom: padding.bottom },
          contentStyle,
        ]}
      >
        {children}
      </FocusScrollView>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(() => ({ page: { flex: 1 } }));

export default PageScrollView;
