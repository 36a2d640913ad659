import QueryView from '../../../components/status/QueryView';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useTitleWithItems } from '../../../queries/titleQueries';
import { useMissingTitleStatus } from '../useMissingTitleStatus';
import TitleDetail from './TitleDetail';

const TitleDetailScreen = ({ route }) => {
  const missingStatus = useMissingTitleStatus();
  const titleQuery = useTitleWithItems(route.params.titleId);
  useDriveMonitor();

  return (
    <QueryView query={titleQuery} emptyStatus={missingStatus}>
      {({ title, items }) => <TitleDetail key={title.id} title={title} items={items} />}
    </QueryView>
  );
};

export default TitleDetailScreen;
