import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routeNames';
import { useSources } from '../../queries/sourceQueries';
import HomeBanner from './HomeBanner';

/** Replaces the welcome card once games or stations fill Home, until there is a video source. */
const AddMediaBanner = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sources } = useSources('video');

  return (
    sources?.length === 0 && (
      <HomeBanner
        icon="folder"
        title={t('sources.video.add')}
        detail={t('home.welcomeMessage')}
        style={style}
        onPress={() => navigation.navigate(ROUTES.sources, { kind: 'video', isAdding: true })}
      />
    )
  );
};

export default AddMediaBanner;
