import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import PillButton from '../controls/PillButton';
import FocusScrollView from '../focus/FocusScrollView';
import ThemedText from '../ThemedText';
import Overlay from './Overlay';
import { useCloseOnce } from './useCloseOnce';

/**
 * A question or a notice. Each of `actions` is a set of PillButton props; pressing one calls
 * `onClose` and then its `onPress`, once. The first has focus, so a safe choice goes first.
 */
const Dialog = ({ title, message, actions, onClose, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { marginTop: insets.top, marginBottom: insets.bottom };
  const closeWith = useCloseOnce(onClose);

  return (
    <Overlay style={styles.overlay} onClose={() => closeWith()}>
      <View role="alertdialog" aria-label={title} style={[styles.dialog, insetStyle]}>
        <FocusScrollView contentContainerStyle={styles.content}>
          <ThemedText role="heading" variant="subtitle">
            {title}
          </ThemedText>
          {Boolean(message) && <ThemedText color="bodyText">{message}</ThemedText>}
          {children}
          <View style={styles.actions}>
            {actions.map(({ onPress, ...buttonProps }) => (
              <PillButton
                key={buttonProps.label}
                style={styles.action}
                onPress={() => closeWith(onPress)}
                {...buttonProps}
              />
            ))}
          </View>
        </FocusScrollView>
      </View>
    </Overlay>
  );
};

const useStyles = createStylesHook(({ colors, isDark }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    width: '86%',
    maxWidth: 420,
    maxHeight: '90%',
    borderRadius: RADII.sheet,
    // In the dark theme the scrim alone hardly separates a dialog from the cards behind it.
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  content: { gap: 10, padding: 24 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 12 },
  action: { flexGrow: 1, minWidth: 120 },
}));

export default Dialog;
