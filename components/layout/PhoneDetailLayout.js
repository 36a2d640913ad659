import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import { BACKDROP_BLUR_RADIUS, RADII } from '../../styles/metrics';
import Artwork from '../artwork/Artwork';
import LabelledIconButton from '../controls/LabelledIconButton';
import PillButton from '../controls/PillButton';
import FocusScrollView from '../focus/FocusScrollView';
import ThemedText from '../ThemedText';
import BackButton from './BackButton';
import DetailsLine from './DetailsLine';
import Screen from './Screen';

const PANEL_OVERLAP = 20;

const PhoneDetailLayout = ({
  poster,
  backdrop,
  title,
  details,
  highlight,
  overview,
  notice,
  actions: [mainAction, ...otherActions],
  children,
}) => {
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const styles = useStyles();
  const artwork = { shape: 'landscape', ...backdrop, image: backdrop.image ?? poster?.image };
  const footerActions = [...otherActions.filter((action) => action.isInFooter), mainAction];
  const panelActions = otherActions.filter((action) => !action.isInFooter);

  return (
    <Screen
      footer={footerActions.map(({ key, isIconOnly, isInFooter, ...buttonProps }) => (
        <PillButton
          key={key}
          variant={isInFooter ? 'secondary' : 'primary'}
          style={isInFooter ? styles.secondaryButton : styles.mainButton}
          {...buttonProps}
        />
      ))}
    >
      {/* The status bar's icons would be illegible over artwork or scrolled text. */}
      <FocusScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {artwork.contentFit === 'contain' && (
            <Artwork
              {...artwork}
              contentFit="cover"
              blurRadius={BACKDROP_BLUR_RADIUS}
              style={styles.artwork}
            />
          )}
          <Artwork {...artwork} style={styles.artwork} />
        </View>
        <View style={[styles.panel, padding.horizontal]}>
          <ThemedText role="heading" variant="hero">
            {title}
          </ThemedText>
          <DetailsLine text={details} highlight={highlight} />
          {notice}
          {Boolean(overview) && <ThemedText color="bodyText">{overview}</ThemedText>}
          {panelActions.length > 0 && (
            <View style={styles.panelActions}>
              {panelActions.map(({ key, label, icon, isDisabled, onPress }) => (
                <LabelledIconButton key={key} {...{ label, icon, isDisabled, onPress }} />
              ))}
            </View>
          )}
        </View>
        {children}
      </FocusScrollView>
      <BackButton
        variant="floating"
        style={[styles.back, { top: padding.top, left: padding.left }]}
      />
    </Screen>
  );
};

const useStyles = createStylesHook(({ colors, window }) => ({
  content: { paddingBottom: 16 },
  header: { height: Math.min(400, window.height * 0.42), backgroundColor: colors.surface },
  // An uncropped picture shows its blurred copy on either side.
  artwork: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  panel: {
    gap: 8,
    marginTop: -PANEL_OVERLAP,
    paddingTop: 20,
    paddingBottom: 8,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  panelActions: { flexDirection: 'row', gap: 8, marginTop: 4 },
  back: { position: 'absolute' },
  mainButton: { flex: 3 },
  secondaryButton: { flex: 2 },
}));

export default PhoneDetailLayout;
