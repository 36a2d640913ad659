import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/status/QueryView';
import { useMatchState } from '../../../queries/metadataQueries';
import { useMissingTitleStatus } from '../useMissingTitleStatus';
import MatchEditor from './MatchEditor';

/** Route parameters: `titleId`, of a film or a whole show. */
const FixMatchScreen = ({ route }) => {
  const { t } = useTranslation();
  const missingStatus = useMissingTitleStatus();
  const titleQuery = useMatchState(route.params.titleId);
  const title = titleQuery.data;

  return (
    <Screen
      title={t('media.fixMatch')}
      subtitle={title?.type === 'film' ? title.fileName : title?.title}
    >
      <QueryView query={titleQuery} emptyStatus={missingStatus}>
        {() => <MatchEditor title={title} />}
      </QueryView>
    </Screen>
  );
};

export default FixMatchScreen;
