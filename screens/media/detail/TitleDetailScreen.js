import { useTranslation } from 'react-i18next';

import QueryView from '../../../components/status/QueryView';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useTitleWithItems } from '../../../queries/titleQueries';
import TitleDetail from './TitleDetail';

const TitleDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const titleQuery = useTitleWithItems(route.params.titleId);
  useDriveMonitor();

  return (
    <QueryView
      query={titleQuery}
      emptyStatus={{
        illustration: 'drive',
        title: t('media.missingTitle'),
        message: t('media.missingMessage'),
        actions: [{ label: t('common.back'), onPress: () => navigation.goBack() }],
      }}
    >
      {({ title, items }) => <TitleDetail key={title.id} title={title} items={items} />}
    </QueryView>
  );
};

export default TitleDetailScreen;
