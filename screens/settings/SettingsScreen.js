import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../components/controls/ChoiceRow';
import ListRow from '../../components/controls/ListRow';
import SwitchRow from '../../components/controls/SwitchRow';
import PageScrollView from '../../components/layout/PageScrollView';
import Screen from '../../components/layout/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { ROUTES } from '../../navigation/routeNames';
import SettingsSection from './SettingsSection';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const [layout, setLayout] = useSetting('layout');
  const [appearance, setAppearance] = useSetting('appearance');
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
        <SettingsSection title={t('settings.appearanceSection')}>
          <ChoiceRow
            title={t('settings.layout')}
            icon="tv-outline"
            choices={[
              {
                value: 'automatic',
                title: t('settings.layoutAutomatic'),
                detail: t('settings.layoutAutomaticDetail'),
              },
              { value: 'tv', title: t('settings.layoutTv'), detail: t('settings.layoutTvDetail') },
              {
                value: 'phone',
                title: t('settings.layoutPhone'),
                detail: t('settings.layoutPhoneDetail'),
              },
            ]}
            value={layout}
            onChange={setLayout}
          />
          {!isTv && (
            <ChoiceRow
              title={t('settings.theme')}
              icon="contrast-outline"
              choices={[
                { value: 'system', title: t('settings.themeSystem') },
                { value: 'light', title: t('settings.themeLight') },
                { value: 'dark', title: t('settings.themeDark') },
              ]}
              value={appearance}
              onChange={setAppearance}
            />
          )}
        </SettingsSection>
      </PageScrollView>
    </Screen>
  );
};

export default SettingsScreen;
