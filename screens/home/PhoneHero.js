import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import Artwork from '../../components/artwork/Artwork';
import PillButton from '../../components/controls/PillButton';
import ThemedText from '../../components/ThemedText';
import { usePagePadding } from '../../hooks/usePagePadding';
import { applyOpacity, BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';

const SCRIM_COLORS = [
  applyOpacity(BRAND_COLORS.midnight, 0),
  applyOpacity(BRAND_COLORS.midnight, 0.85),
];

/** The first entry of Home, large, with its action as a button. */
const PhoneHero = ({ hero, card }) => {
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <View style={[styles.hero, { marginLeft: padding.left, marginRight: padding.right }]}>
      <Artwork shape="landscape" style={StyleSheet.absoluteFill} {...hero.artwork} />
      <LinearGradient colors={SCRIM_COLORS} locations={[0.35, 1]} style={StyleSheet.absoluteFill} />
      <ThemedText variant="title" color={BRAND_COLORS.cream} numberOfLines={2}>
        {hero.title}
      </ThemedText>
      <PillButton variant="primary" style={styles.button} onPress={card.onPress} {...hero.action} />
    </View>
  );
};

const useStyles = createStylesHook(({ isLandscape }) => ({
  hero: {
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: 10,
    minHeight: isLandscape ? 190 : 260,
    marginVertical: 8,
    padding: 18,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  button: { paddingHorizontal: 22 },
}));

export default PhoneHero;
