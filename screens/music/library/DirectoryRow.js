import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import { ROUTES } from '../../../navigation/routeNames';
import { useMusicRowAtIndex } from '../../../queries/musicQueries';
import { describeDirectory } from '../../../utils/describeMusic';
import { getDetailProps, getLoadingRowProps } from './rowProps';

const DirectoryRow = ({ index }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const row = useMusicRowAtIndex('directories', index);

  if (!row) {
    return <ListRow {...getLoadingRowProps()} />;
  }
  const { sourceId, directory } = row;
  const { title, parentPath } = describeDirectory(row);
  return (
    <ListRow
      title={title}
      titleLineCount={1}
      {...getDetailProps(row.isReachable, parentPath)}
      value={t('music.trackCount', { count: row.trackCount })}
      icon="folder-outline"
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate(ROUTES.trackList, { sourceId, directory })}
    />
  );
};

export default memo(DirectoryRow);
