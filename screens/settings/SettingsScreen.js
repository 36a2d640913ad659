import { useTranslation } from 'react-i18next';

import ListRow from '../../components/controls/ListRow';
import SwitchRow from '../../components/controls/SwitchRow';
import PageScrollView from '../../components/layout/PageScrollView';
import Screen from '../../components/layout/Screen';
import { useAdapters } from '../../context/AdaptersContext';
import { useSetting } from '../../hooks/useSetting';
import { ROUTES } from '../../navigation/routeNames';
import AppearanceSection from './AppearanceSection';
import SettingsSection from './SettingsSection';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().systemInfo;
  const [autoplayNext, setAutoplayNext] = useSetting('autoplayNext');

  const getLinkProps = (route) => ({
    trailingIcon: 'chevron-forward',
    onPress: () => navigation.navigate(route),
  });

  return (
    <Screen title={t('settings.title')}>
      <PageScrollView>
        <SettingsSection title={t('settings.librarySection')}>
          <ListRow
            title={t('sources.title')}
            detail={t('settings.sourcesDetail')}
            icon="folder-outline"
            isPreferred
            {...getLinkProps(ROUTES.sources)}
          />
          <ListRow
            title={t('settings.keys')}
            detail={t('settings.keysDetail')}
            icon="key-outline"
            {...getLinkProps(ROUTES.keys)}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.gamesSection')}>
          <ListRow
            title={t('settings.cores')}
            detail={t('settings.coresDetail')}
            icon="hardware-chip-outline"
            {...getLinkProps(ROUTES.coreManager)}
          />
          <ListRow
            title={t('settings.controllers')}
            detail={t('settings.controllersDetail')}
            icon="game-controller-outline"
            {...getLinkProps(ROUTES.controllers)}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.playbackSection')}>
          <SwitchRow
            title={t('settings.autoplay')}
            icon="play-skip-forward-outline"
            isOn={autoplayNext}
            onChange={setAutoplayNext}
          />
        </SettingsSection>
        <AppearanceSection />
        <SettingsSection title={t('settings.deviceSection')}>
          <ListRow
            title={t('storage.title')}
            detail={t('settings.storageDetail')}
            icon="server-outline"
            {...getLinkProps(ROUTES.storage)}
          />
          <ListRow
            title={t('settings.backup')}
            detail={t('settings.backupDetail')}
            icon="archive-outline"
            {...getLinkProps(ROUTES.backup)}
          />
          <ListRow
            title={t('systemCheck.title')}
            detail={t('settings.systemCheckDetail')}
            icon="pulse-outline"
            {...getLinkProps(ROUTES.systemCheck)}
          />
        </SettingsSection>
        <SettingsSection title={t('about.appName')}>
          <ListRow
            title={t('privacy.title')}
            detail={t('settings.privacyDetail')}
            icon="shield-checkmark-outline"
            {...getLinkProps(ROUTES.privacy)}
          />
          <ListRow
            title={t('about.title')}
            detail={t('about.version', { version: appVersion })}
            icon="information-circle-outline"
            {...getLinkProps(ROUTES.about)}
          />
        </SettingsSection>
      </PageScrollView>
    </Screen>
  );
};

export default SettingsScreen;
