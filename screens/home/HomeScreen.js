import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ItemOptionSheet from '../../components/media/ItemOptionSheet';
import QueryView from '../../components/status/QueryView';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useDriveMonitor } from '../../hooks/useDriveMonitor';
import { useToast } from '../../hooks/useToast';
import { ROUTES } from '../../navigation/routeNames';
import { useDismissItem } from '../../queries/playbackQueries';
import PhoneHomeLayout from './PhoneHomeLayout';
import TvHomeLayout from './TvHomeLayout';
import { useHomeRows } from './useHomeRows';
import WelcomeLayout from './WelcomeLayout';

const HomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { showError } = useToast();
  const RowsLayout = useTheme().isTv ? TvHomeLayout : PhoneHomeLayout;
  const [menuItem, setMenuItem] = useState(null);
  const rowsQuery = useHomeRows(setMenuItem);
  const dismissItem = useDismissItem();
  const hasDrawn = rowsQuery.data !== undefined;
  useDriveMonitor(hasDrawn);

  // Scans and other background work wait, so that they do not delay the first screen.
  useEffect(() => {
    if (hasDrawn) {
      services.start().catch(showError);
    }
  }, [hasDrawn, services, showError]);

  // The header keeps Settings within reach on a phone.
  if (!hasDrawn && rowsQuery.error) {
    return (
      <Screen title={t('areas.home')}>
        <QueryView query={rowsQuery} />
      </Screen>
    );
  }
  return (
    <>
      <QueryView query={rowsQuery}>
        {(rows) => (rows.length > 0 ? <RowsLayout rows={rows} /> : <WelcomeLayout />)}
      </QueryView>
      {menuItem && (
        <ItemOptionSheet
          item={menuItem}
          extraOptions={[
            {
              title: t('media.dismiss'),
              icon: 'close-circle-outline',
              onPress: () => dismissItem(menuItem.id),
            },
            {
              title: t('media.details'),
              icon: 'information-circle-outline',
              onPress: () => navigation.navigate(ROUTES.titleDetail, { titleId: menuItem.titleId }),
            },
          ]}
          onClose={() => setMenuItem(null)}
        />
      )}
    </>
  );
};

export default HomeScreen;
