import { useTranslation } from 'react-i18next';

import FocusScrollView from '../../components/focus/FocusScrollView';
import Screen from '../../components/layout/Screen';
import { usePagePadding } from '../../hooks/usePagePadding';
import HomeRows from './HomeRows';
import PhoneHero from './PhoneHero';

const PhoneHomeLayout = ({ rows }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const [firstRow, ...laterRows] = rows;
  const [heroEntry, ...laterEntries] = firstRow.entries;
  // A landscape card would repeat the hero's picture right below it. Other rows stay complete.
  const isHeroOnly = firstRow.shape === 'landscape';

  return (
    <Screen title={t('areas.home')}>
      <FocusScrollView contentContainerStyle={{ paddingBottom: padding.bottom }}>
        <PhoneHero
          {...heroEntry}
          caption={isHeroOnly && laterEntries.length === 0 && firstRow.title}
        />
        <HomeRows
          rows={isHeroOnly ? [{ ...firstRow, entries: laterEntries }, ...laterRows] : rows}
        />
      </FocusScrollView>
    </Screen>
  );
};

export default PhoneHomeLayout;
