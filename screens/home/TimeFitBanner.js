import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routeNames';
import { useHasTimeFitCandidates } from '../../queries/timeFitQueries';
import HomeBanner from './HomeBanner';

const TimeFitBanner = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCandidates = useHasTimeFitCandidates();

  return (
    hasCandidates && (
      <HomeBanner
        icon="hourglass-outline"
        title={t('timeFit.invitation')}
        detail={t('timeFit.invitationDetail')}
        style={style}
        onPress={() => navigation.navigate(ROUTES.timeFit)}
      />
    )
  );
};

export default TimeFitBanner;
