import { View } from 'react-native';
import { useStore } from 'zustand';

import Icon from '../../../components/Icon';
import Banner from '../../../components/status/Banner';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';

/** The session's latest message, such as why the game paused. Unlike a toast, it stays. */
const SessionNotice = ({ session }) => {
  const styles = useStyles();
  const notice = useStore(session.store, (state) => state.notice);

  if (!notice) return null;
  return notice.isWarning ? (
    <Banner icon="alert-circle" text={notice.text} style={styles.notice} />
  ) : (
    <View aria-live="polite" style={[styles.notice, styles.information]}>
      <Icon name="information-circle" size={18} color="onSelected" />
      <ThemedText variant="cardTitle" color="onSelected" style={styles.text}>
        {notice.text}
      </ThemedText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  notice: { marginBottom: 8 },
  information: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.card,
    backgroundColor: colors.selected,
  },
  text: { flexShrink: 1 },
}));

export default SessionNotice;
