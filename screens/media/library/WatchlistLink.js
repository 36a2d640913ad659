import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import IconButton from '../../../components/controls/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { ROUTES } from '../../../navigation/routeNames';

/** A phone's header has room for the icon only. */
const WatchlistLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTv } = useTheme();
  const linkProps = {
    icon: 'bookmark-outline',
    label: t('watchlist.title'),
    onPress: () => navigation.navigate(ROUTES.watchlist),
  };

  return isTv ? <Chip {...linkProps} /> : <IconButton iconSize={22} {...linkProps} />;
};

export default WatchlistLink;
