import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Illustration from '../../../components/artwork/Illustration';
import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import SectionHeading from '../../../components/layout/SectionHeading';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import LibraryLinks from './LibraryLinks';
import OriginalGames from './OriginalGames';
import { useAddRomAction } from './useAddRomAction';

/** What stands above the grid: the original games, and an invitation while the grid is empty. */
const LibraryIntroduction = ({ originals, hasGames }) => {
  const { t } = useTranslation();
  const { isTv, toDp } = useTheme();
  const styles = useStyles();
  const addRomAction = useAddRomAction();

  return (
    <View style={styles.introduction}>
      <OriginalGames originals={originals} />
      {!hasGames && (
        <FocusGroup scrollSnapAlign="center" style={styles.invitation}>
          <Illustration name="games" size={toDp(isTv ? 140 : 104)} />
          <View style={styles.texts}>
            <ThemedText role="heading" variant="subtitle" style={styles.text}>
              {t('games.emptyTitle')}
            </ThemedText>
            <ThemedText color="secondaryText" style={styles.text}>
              {t('games.emptyMessage')}
            </ThemedText>
            <PillButton variant="primary" style={styles.button} {...addRomAction} />
          </View>
        </FocusGroup>
      )}
      <View>
        {hasGames && (
          <SectionHeading title={t('games.yourGames')} link={isTv ? null : addRomAction} />
        )}
        {!isTv && <LibraryLinks />}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isTv }) => ({
  introduction: { gap: isTv ? 20 : 16, paddingBottom: isTv ? 12 : 8 },
  invitation: {
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: 'center',
    gap: isLandscape ? 24 : 4,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  texts: { flexShrink: 1, alignItems: isLandscape ? 'flex-start' : 'center', gap: 4 },
  text: { textAlign: isLandscape ? 'left' : 'center' },
  button: { marginTop: 10, paddingHorizontal: 22 },
}));

export default LibraryIntroduction;
