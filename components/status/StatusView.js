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
  const { isLandscapePhone, isTv, toDp } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <ScrollView
      focusable={false}
      contentContainerStyle={[
        styles.content,
        !isTv && padding.horizontal,
        { paddingBottom: padding.bottom },
      ]}
    >
      <Illustration name={illustration} size={toDp(isLandscapePhone ? 112 : 160)} />
      <View style={styles.body}>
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
      </View>
    </ScrollView>
  );
};

const useStyles = createStylesHook(({ isLandscape, isLandscapePhone }) => {
  // On a phone in landscape, a picture above the text would push the actions off the screen.
  const isSideBySide = isLandscapePhone;
  return {
    content: {
      flexGrow: 1,
      flexDirection: isSideBySide ? 'row' : 'column',
      alignItems: 'center',
      justifyContent: 'center',
      gap: isSideBySide ? 24 : 6,
      padding: isSideBySide ? 12 : 20,
    },
    body: isSideBySide
      ? { flexShrink: 1, alignItems: 'flex-start', gap: 6, maxWidth: 560 }
      : { alignSelf: 'stretch', alignItems: 'center', gap: 6 },
    text: { maxWidth: 420, textAlign: isSideBySide ? 'left' : 'center' },
    actions: {
      flexDirection: isLandscape ? 'row' : 'column',
      flexWrap: isSideBySide ? 'wrap' : 'nowrap',
      gap: 10,
      marginTop: 12,
    },
    action: { paddingHorizontal: 24 },
  };
});

export default StatusView;
