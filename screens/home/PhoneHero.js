import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Artwork from '../../components/artwork/Artwork';
import IconButton from '../../components/controls/IconButton';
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

/** The first entry of Home, large, with its action as a button. `caption` names its row. */
const PhoneHero = ({ hero, card, caption }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <View style={[styles.hero, { marginLeft: padding.left, marginRight: padding.right }]}>
      <Artwork shape="landscape" style={StyleSheet.absoluteFill} {...hero.artwork} />
      <LinearGradient colors={SCRIM_COLORS} locations={[0.35, 1]} style={StyleSheet.absoluteFill} />
      <View>
        {caption && (
          <ThemedText variant="cardTitle" color={BRAND_COLORS.cream}>
            {caption}
          </ThemedText>
        )}
        <ThemedText variant="title" color={BRAND_COLORS.cream} numberOfLines={2}>
          {hero.title}
        </ThemedText>
        <ThemedText variant="caption" color={BRAND_COLORS.cream} numberOfLines={1}>
          {card.isUnreachable ? t('common.driveNotFound') : hero.details}
        </ThemedText>
      </View>
      <PillButton variant="primary" style={styles.button} onPress={card.onPress} {...hero.action} />
      {card.onLongPress && (
        <View style={styles.options}>
          <IconButton
            variant="floating"
            icon="ellipsis-horizontal"
            label={t('common.optionsFor', { title: hero.title })}
            onPress={card.onLongPress}
          />
        </View>
      )}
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
  button: { maxWidth: '100%', paddingHorizontal: 22 },
  options: { position: 'absolute', top: 10, right: 10 },
}));

export default PhoneHero;
