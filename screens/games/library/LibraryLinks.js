import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import FocusGroup from '../../../components/focus/FocusGroup';
import { ROUTES } from '../../../navigation/routeNames';
import { createStylesHook } from '../../../styles/createStylesHook';

const LibraryLinks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <FocusGroup trappedDirections={['right']} style={styles.links}>
      <Chip
        label={t('settings.cores')}
        icon="hardware-chip-outline"
        onPress={() => navigation.navigate(ROUTES.coreManager)}
      />
      <Chip
        label={t('settings.controllers')}
        icon="game-controller-outline"
        onPress={() => navigation.navigate(ROUTES.controllers)}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  links: { flexDirection: 'row', flexWrap: isTv ? 'nowrap' : 'wrap', columnGap: 10 },
}));

export default LibraryLinks;
