import { useNavigation } from '@react-navigation/native';

import Card from '../../../components/cards/Card';
import { getTitleCardProps } from '../../../components/media/mediaCardProps';
import { ROUTES } from '../../../navigation/routeNames';

const TitleResult = ({ record, shape }) => {
  const navigation = useNavigation();
  return (
    <Card
      shape={shape}
      {...getTitleCardProps(record)}
      onPress={() => navigation.navigate(ROUTES.titleDetail, { titleId: record.id })}
    />
  );
};

export default TitleResult;
