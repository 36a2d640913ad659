import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import { PROVIDER_HOSTS } from '../../../utils/providerHosts';
import InformationRow from '../InformationRow';
import SettingsSection from '../SettingsSection';
import SummaryIcon from '../SummaryIcon';
import SummaryPage from '../SummaryPage';
import SummaryText from '../SummaryText';

const PROVIDER_ROWS = {
  tmdb: { icon: 'film-outline', detailKey: 'privacy.tmdbUse' },
  mealDb: { icon: 'restaurant-outline', detailKey: 'privacy.mealDbUse' },
  radioBrowser: { icon: 'radio-outline', detailKey: 'privacy.radioBrowserUse' },
};

const LOCAL_DATA_ROWS = [
  { icon: 'folder-outline', titleKey: 'privacy.library', detailKey: 'privacy.libraryDetail' },
  { icon: 'key-outline', titleKey: 'privacy.key', detailKey: 'privacy.keyDetail' },
  { icon: 'game-controller-outline', titleKey: 'privacy.games', detailKey: 'privacy.gamesDetail' },
  { icon: 'timer-outline', titleKey: 'privacy.timers', detailKey: 'privacy.timersDetail' },
  { icon: 'archive-outline', titleKey: 'privacy.exports', detailKey: 'privacy.exportsDetail' },
];

const PrivacyScreen = () => {
  const { t } = useTranslation();

  const summary = (
    <SummaryText
      picture={<SummaryIcon name="shield-checkmark" color="successText" />}
      title={t('privacy.headline')}
      message={t('privacy.summary')}
    />
  );
  return (
    <Screen title={t('privacy.title')}>
      <SummaryPage summary={summary}>
        <SettingsSection isStacked title={t('privacy.hostsSection')}>
          {Object.entries(PROVIDER_HOSTS).map(([provider, hosts], index) => (
            <InformationRow
              key={provider}
              title={hosts.join(', ')}
              detail={t(PROVIDER_ROWS[provider].detailKey)}
              icon={PROVIDER_ROWS[provider].icon}
              isPreferred={index === 0}
            />
          ))}
          <InformationRow
            title={t('privacy.stations')}
            detail={t('privacy.stationsUse')}
            icon="musical-notes-outline"
          />
        </SettingsSection>
        <SettingsSection isStacked title={t('privacy.localSection')}>
          {LOCAL_DATA_ROWS.map(({ icon, titleKey, detailKey }) => (
            <InformationRow key={titleKey} title={t(titleKey)} detail={t(detailKey)} icon={icon} />
          ))}
        </SettingsSection>
      </SummaryPage>
    </Screen>
  );
};

export default PrivacyScreen;
