import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusManagerContext } from '../components/focus/focusContexts';
import { useAdapters } from '../context/AdaptersContext';
import { useTheme } from '../context/ThemeContext';

/**
 * On a phone, hides the focus indicator from a touch until the next key. The fork lets controls take
 * focus in touch mode, so Android focuses the first one whenever a focused view, such as a game's,
 * is removed.
 */
const TouchModeView = ({ children }) => {
  const { remote } = useAdapters();
  const { isTv } = useTheme();
  const focusManager = useContext(FocusManagerContext);

  useEffect(
    () => remote.subscribeToKeys(() => focusManager.setTouchMode(false)),
    [remote, focusManager],
  );

  // The TV layout may have been chosen by touch, and always shows focus.
  useEffect(() => {
    if (isTv) {
      focusManager.setTouchMode(false);
    }
  }, [isTv, focusManager]);

  return (
    <View style={styles.view} onTouchStart={() => focusManager.setTouchMode(!isTv)}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ view: { flex: 1 } });

export default TouchModeView;
