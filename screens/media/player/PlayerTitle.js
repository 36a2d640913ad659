import { StyleSheet, View } from 'react-native';

import ThemedText from '../../../components/ThemedText';
import { formatEpisodeCode } from '../../../utils/describeMedia';
import { joinDetails } from '../../../utils/joinDetails';

const PlayerTitle = ({ item, variant }) => {
  const detail =
    item.kind === 'episode' ? joinDetails(formatEpisodeCode(item), item.episodeTitle) : item.year;

  return (
    <View style={styles.texts}>
      <ThemedText role="heading" variant={variant} numberOfLines={1}>
        {item.title}
      </ThemedText>
      {Boolean(detail) && (
        <ThemedText variant="metadata" color="bodyText" numberOfLines={1}>
          {detail}
        </ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1, pointerEvents: 'none' },
});

export default PlayerTitle;
