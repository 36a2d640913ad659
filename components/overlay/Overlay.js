import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';

import { TabScreenContext, useIsScreenActive } from '../../context/ScreenContext';
import { useTheme } from '../../context/ThemeContext';
import { BRAND_COLORS } from '../../styles/colors';
import FocusScope from '../focus/FocusScope';
import ToastOutlet from '../status/ToastOutlet';

/**
 * The base of dialogs and sheets. It is a window of its own, so Android keeps focus inside it. It
 * is open while mounted; a tap on the scrim calls `onClose`, and so does Back without `onBack`.
 */
const Overlay = ({ style, onClose, onBack = onClose, children }) => {
  const { isMotionReduced } = useTheme();
  // A screen that is opened from an overlay would otherwise appear behind it.
  const isScreenActive = useIsScreenActive();

  return (
    isScreenActive && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType={isMotionReduced ? 'none' : 'fade'}
        onRequestClose={onBack}
      >
        <View
          focusable={false}
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
          <TabScreenContext value={false}>
            <FocusScope>{children}</FocusScope>
          </TabScreenContext>
        </KeyboardAvoidingView>
        <ToastOutlet isInOverlay />
      </Modal>
    )
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: BRAND_COLORS.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});

export default Overlay;
