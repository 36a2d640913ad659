import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../components/controls/ChoiceRow';
import { useTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { LANGUAGES } from '../../locales/languages';
import SettingsSection from './SettingsSection';

const AppearanceSection = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const [language, setLanguage] = useSetting('language');
  const [layout, setLayout] = useSetting('layout');
  const [appearance, setAppearance] = useSetting('appearance');

  return (
    <SettingsSection title={t('settings.appearanceSection')}>
      <ChoiceRow
        title={t('settings.language')}
        icon="language-outline"
        choices={[
          { value: null, title: t('settings.sameAsDevice') },
          ...Object.entries(LANGUAGES).map(([code, { name }]) => ({ value: code, title: name })),
        ]}
        value={language}
        onChange={setLanguage}
      />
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
            { value: 'system', title: t('settings.sameAsDevice') },
            { value: 'light', title: t('settings.themeLight') },
            { value: 'dark', title: t('settings.themeDark') },
          ]}
          value={appearance}
          onChange={setAppearance}
        />
      )}
    </SettingsSection>
  );
};

export default AppearanceSection;
