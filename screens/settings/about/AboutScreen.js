import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import tmdbLogo from '../../../assets/attributions/tmdb-logo.png';
import appIcon from '../../../assets/branding/icon.png';
import ListRow from '../../../components/controls/ListRow';
import Screen from '../../../components/layout/Screen';
import { useAdapters } from '../../../context/AdaptersContext';
import { ROUTES } from '../../../navigation/routeNames';
import { createStylesHook } from '../../../styles/createStylesHook';
import InformationRow from '../InformationRow';
import SettingsSection from '../SettingsSection';
import SummaryPage from '../SummaryPage';
import SummaryText from '../SummaryText';

const AboutScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().systemInfo;
  const styles = useStyles();

  const summary = (
    <SummaryText
      picture={<Image source={appIcon} accessibilityLabel="" style={styles.appIcon} />}
      title={t('about.appName')}
      message={`${t('about.version', { version: appVersion })}\n${t('about.tagline')}`}
    />
  );
  return (
    <Screen title={t('about.title')}>
      <SummaryPage summary={summary}>
        <SettingsSection isStacked title={t('about.creditsSection')}>
          <InformationRow
            title={t('about.tmdb')}
            detail={t('about.tmdbNotice')}
            icon="film-outline"
            renderTrailing={() => (
              <Image
                source={tmdbLogo}
                accessibilityLabel={t('about.tmdbLogo')}
                style={styles.tmdbLogo}
              />
            )}
            isPreferred
          />
          <InformationRow
            title={t('about.mealDb')}
            detail={t('about.mealDbCredit')}
            icon="restaurant-outline"
          />
          <InformationRow
            title={t('about.radioBrowser')}
            detail={t('about.radioBrowserCredit')}
            icon="radio-outline"
          />
          <InformationRow
            title={t('about.font')}
            detail={t('about.fontCredit')}
            icon="text-outline"
          />
        </SettingsSection>
        <SettingsSection isStacked title={t('about.softwareSection')}>
          <ListRow
            title={t('about.licences')}
            icon="document-text-outline"
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate(ROUTES.licences)}
          />
        </SettingsSection>
      </SummaryPage>
    </Screen>
  );
};

const useStyles = createStylesHook(() => ({
  appIcon: { width: 112, height: 112, borderRadius: 26, marginVertical: 8 },
  // TMDB's terms require its logo to be less prominent than the app's.
  tmdbLogo: { width: 48, height: 48 },
}));

export default AboutScreen;
