import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { REMOTE_KEYS } from './remoteKeys';

/** Lights each of `seenKeys`, and names those that have no cap. */
const RemoteKeyCaps = ({ seenKeys }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const otherKeys = seenKeys.filter((seenKey) => !REMOTE_KEYS.some(({ key }) => key === seenKey));

  const renderCap = ({ key, icon, nameKey }) => {
    const isSeen = seenKeys.includes(key);
    const values = { key: t(nameKey) };
    return (
      <View
        key={key}
        accessible
        role="img"
        aria-label={isSeen ? t('systemCheck.keySeen', values) : t('systemCheck.keyNotSeen', values)}
        style={[styles.cap, isSeen && styles.seenCap]}
      >
        <Icon name={icon} size={18} color={isSeen ? 'background' : 'secondaryText'} />
      </View>
    );
  };

  return (
    <View style={styles.container}>
      <View style={styles.caps}>{REMOTE_KEYS.map(renderCap)}</View>
      {otherKeys.length > 0 && (
        <ThemedText variant="caption" color="secondaryText">
          {t('systemCheck.otherKeys', { keys: otherKeys.join(', ') })}
        </ThemedText>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  container: { gap: 6, paddingLeft: 38, paddingVertical: 8 },
  // On a phone, the five required keys fill the first line.
  caps: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, maxWidth: isTv ? undefined : 240 },
  cap: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 36,
    borderRadius: RADII.small,
    backgroundColor: colors.control,
  },
  seenCap: { backgroundColor: colors.successText },
}));

export default RemoteKeyCaps;
