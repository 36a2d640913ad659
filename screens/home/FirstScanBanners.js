import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routeNames';
import { useScannedFileCount, useSources } from '../../queries/sourceQueries';
import HomeBanner from './HomeBanner';

const ScanBanner = ({ source, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fileCount = useScannedFileCount(source.id);

  return (
    fileCount !== undefined && (
      <HomeBanner
        icon="sync"
        title={source.label}
        detail={t('sources.scanning', { fileCount })}
        style={style}
        onPress={() => navigation.navigate(ROUTES.sources, { kind: 'video' })}
      />
    )
  );
};

/** The progress of each video source's first scan. The rescans at each launch are not shown. */
const FirstScanBanners = ({ style }) => {
  const { data: sources = [] } = useSources('video');
  return sources
    .filter(({ lastScanAt }) => lastScanAt === null)
    .map((source) => <ScanBanner key={source.id} source={source} style={style} />);
};

export default FirstScanBanners;
