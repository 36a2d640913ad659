import { ROUTES } from '../../navigation/routeNames';

export const SETTINGS_SCREENS = [
  { name: ROUTES.settings, getComponent: () => require('./SettingsScreen').default },
  { name: ROUTES.sources, getComponent: () => require('./sources/SourcesScreen').default },
  { name: ROUTES.keys, getComponent: () => require('./keys/KeysScreen').default },
  { name: ROUTES.backup, getComponent: () => require('./backup/BackupScreen').default },
  { name: ROUTES.storage, getComponent: () => require('./storage/StorageScreen').default },
  {
    name: ROUTES.systemCheck,
    getComponent: () => require('./systemCheck/SystemCheckScreen').default,
  },
  { name: ROUTES.privacy, getComponent: () => require('./privacy/PrivacyScreen').default },
  { name: ROUTES.about, getComponent: () => require('./about/AboutScreen').default },
  { name: ROUTES.licences, getComponent: () => require('./about/LicencesScreen').default },
];
