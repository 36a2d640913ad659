import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import { getTitleCardProps } from '../../../components/media/mediaCardProps';
import { ROUTES } from '../../../navigation/routeNames';
import { useTitleAtIndex } from '../../../queries/titleQueries';

const LibraryCard = ({ libraryQuery, index }) => {
  // Without this subscription, the memoised card would keep its text when the language changes.
  useTranslation();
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
