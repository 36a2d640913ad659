import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../utils/getErrorText';
import LoadingView from './LoadingView';
import StatusView from './StatusView';

const isEmptyResult = (data) => !data || data.length === 0;

/**
 * Shows the loading, error or empty state of a react-query result, or else `children(data)`.
 * `emptyStatus` holds StatusView props, and applies to null, zero and an empty array.
 */
const QueryView = ({ query, emptyStatus, skeleton, children }) => {
  const { t } = useTranslation();

  if (query.data === undefined && query.error) {
    return (
      <StatusView
        illustration="error"
        title={t('errors.loadFailed')}
        message={getErrorText(query.error)}
        actions={[{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }]}
      />
    );
  }
  if (query.data === undefined) {
    return <LoadingView skeleton={skeleton} />;
  }
  if (emptyStatus && isEmptyResult(query.data)) {
    return <StatusView {...emptyStatus} />;
  }
  return children(query.data);
};

export default QueryView;
