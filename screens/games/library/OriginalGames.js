import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/cards/Card';
import FocusGroup from '../../../components/focus/FocusGroup';
import { getGameCardProps } from '../../../components/games/gameCardProps';
import ThemedText from '../../../components/ThemedText';
import { ROUTES } from '../../../navigation/routeNames';
import { createStylesHook } from '../../../styles/createStylesHook';

/** On a wide screen the heading stands beside the covers, which leaves room for a row below. */
const OriginalGames = ({ originals }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <FocusGroup scrollSnapAlign="center" trappedDirections={['right']} style={styles.section}>
      <View style={styles.texts}>
        <ThemedText role="heading" variant="subtitle">
          {t('games.originals')}
        </ThemedText>
        <ThemedText color="secondaryText">{t('games.originalsMessage')}</ThemedText>
      </View>
      <View style={styles.cards}>
        {originals.map((game, index) => (
          <View key={game.id} style={styles.card}>
            <Card
              shape="poster"
              isPreferred={index === 0}
              {...getGameCardProps(game)}
              onPress={() => navigation.navigate(ROUTES.gameDetail, { gameId: game.id })}
            />
          </View>
        ))}
      </View>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ isLandscape, metrics }) => ({
  section: isLandscape
    ? { flexDirection: 'row-reverse', alignItems: 'center', gap: metrics.gap }
    : { gap: 12 },
  texts: { flex: isLandscape ? 1 : undefined, gap: 4 },
  cards: { flexDirection: 'row', gap: metrics.gap },
  card: isLandscape ? { width: metrics.rowCardWidths.poster } : { flex: 1 },
}));

export default OriginalGames;
