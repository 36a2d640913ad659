import { useTranslation } from 'react-i18next';

import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import { useAddMusicAction } from './useAddMusicAction';

/** The list of artists or of directories. `Row` draws the one at its `index`. */
const RowSection = ({ countQuery, Row }) => {
  const { t } = useTranslation();
  const emptyStatus = {
    illustration: 'music',
    title: t('music.emptyTitle'),
    message: t('music.emptyMessage'),
    actions: [useAddMusicAction()],
  };

  return (
    <QueryView query={countQuery} emptyStatus={emptyStatus}>
      {(rowCount) => (
        <VirtualGrid itemCount={rowCount} renderItem={(index) => <Row index={index} />} />
      )}
    </QueryView>
  );
};

export default RowSection;
