import { ScrollView, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import Illustration from '../artwork/Illustration';
import PillButton from '../controls/PillButton';
import ThemedText from '../ThemedText';

/**
 * An empty or failed state: what happened, and what to do next. Each of `actions` is a set of
 * PillButton props; the first is the main one, and takes focus unless it sets `isPreferred: false`.
 */
const StatusView = ({ illustration, title, message, actions = [] }) => {
  const { isLandscape, isTv, toDp } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <ScrollView
      focusable={false}
      contentContainerStyle={[styles.content, { paddingBottom: padding.bottom }]}
    >
      <Illustration name={illustration} size={toDp(isLandscape && !isTv ? 96 : 160)} />
      <ThemedText role="heading" variant="subtitle" style={styles.text}>
        {title}
      </ThemedText>
      {Boolean(message) && (
        <ThemedText color="secondaryText" style={styles.text}>
          {message}
        </ThemedText>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <PillButton
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            isPreferred={index === 0}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </ScrollView>
  );
};

const useStyles = createStylesHook(({ isLandscape }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 20 },
  text: { maxWidth: 420, textAlign: 'center' },
  actions: { flexDirection: isLandscape ? 'row' : 'column', gap: 10, marginTop: 12 },
  action: { paddingHorizontal: 24 },
}));

export default StatusView;
