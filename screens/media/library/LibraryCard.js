import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Card from '../../../components/cards/Card';
import { getTitleCardProps } from '../../../components/media/mediaCardProps';
import { ROUTES } from '../../../navigation/routeNames';
import { useTitleAtIndex } from '../../../queries/titleQueries';

const LibraryCard = ({ libraryQuery, index }) => {
  const navigation = useNavigation();
  const title = useTitleAtIndex(libraryQuery, index);

  return (
    <Card
      shape="poster"
      isPreferred={index === 0}
      {...(title && getTitleCardProps(title))}
      onPress={() => title && navigation.navigate(ROUTES.titleDetail, { titleId: title.id })}
    />
  );
};

export default memo(LibraryCard);
