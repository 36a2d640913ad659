import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import SectionHeading from '../../../components/layout/SectionHeading';
import GridSkeleton from '../../../components/lists/GridSkeleton';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import LibraryAlbumCard from './LibraryAlbumCard';
import OriginalAlbumBanner from './OriginalAlbumBanner';
import { useAddMusicAction } from './useAddMusicAction';

/** The original album, then the user's albums or an invitation to add some. */
const AlbumSection = ({ countQuery }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const addMusicAction = useAddMusicAction();

  const invitation = (
    <FocusGroup style={styles.invitation}>
      <View style={styles.invitationTexts}>
        <ThemedText role="heading" variant="heading">
          {t('music.emptyTitle')}
        </ThemedText>
        <ThemedText color="secondaryText">{t('music.emptyMessage')}</ThemedText>
      </View>
      <PillButton variant="primary" {...addMusicAction} />
    </FocusGroup>
  );

  return (
    <QueryView query={countQuery} skeleton={<GridSkeleton shape="square" />}>
      {(albumCount) => (
        <VirtualGrid
          shape="square"
          itemCount={albumCount}
          header={
            <>
              <OriginalAlbumBanner />
              {albumCount > 0 ? (
                <SectionHeading title={t('music.yourAlbums')} style={styles.heading} />
              ) : (
                invitation
              )}
            </>
          }
          renderItem={(index) => <LibraryAlbumCard index={index} />}
        />
      )}
    </QueryView>
  );
};

const useStyles = createStylesHook(({ colors, isTv, isLandscape }) => ({
  heading: isTv ? { marginTop: 16, marginBottom: 12 } : { marginTop: 6 },
  invitation: {
    ...(isLandscape && { flexDirection: 'row', alignItems: 'center' }),
    gap: 16,
    marginTop: 16,
    padding: 20,
    borderRadius: RADII.large,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  invitationTexts: { gap: 4, ...(isLandscape && { flex: 1 }) },
}));

export default AlbumSection;
