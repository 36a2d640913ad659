import { useTranslation } from 'react-i18next';

import FocusGroup from '../../components/focus/FocusGroup';
import PageScrollView from '../../components/layout/PageScrollView';
import Screen from '../../components/layout/Screen';
import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import AreaShortcuts from './AreaShortcuts';
import FirstScanBanners from './FirstScanBanners';
import TimeFitBanner from './TimeFitBanner';
import WelcomeCard from './WelcomeCard';

/** Home before it has anything to list. */
const WelcomeLayout = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const styles = useStyles();

  return (
    <Screen title={isTv ? t('home.welcome') : t('areas.home')}>
      <PageScrollView contentStyle={styles.content}>
        <FocusGroup>
          <WelcomeCard />
        </FocusGroup>
        <FirstScanBanners />
        <TimeFitBanner />
        <FocusGroup>
          <AreaShortcuts />
        </FocusGroup>
      </PageScrollView>
    </Screen>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  content: { gap: isTv ? 24 : 12, paddingTop: isTv ? 16 : 8 },
}));

export default WelcomeLayout;
