import { useTranslation } from 'react-i18next';

import FocusScrollView from '../../components/focus/FocusScrollView';
import Screen from '../../components/layout/Screen';
import { usePagePadding } from '../../hooks/usePagePadding';
import HomeRows from './HomeRows';
import PhoneHero from './PhoneHero';

const PhoneHomeLayout = ({ rows }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();

  return (
    <Screen title={t('areas.home')}>
      <FocusScrollView contentContainerStyle={{ paddingBottom: padding.bottom }}>
        <PhoneHero {...rows[0].entries[0]} />
        <HomeRows rows={rows} />
      </FocusScrollView>
    </Screen>
  );
};

export default PhoneHomeLayout;
