import { ROUTES } from '../../navigation/routeNames';

export const SETTINGS_SCREENS = [
  { name: ROUTES.settings, getComponent: () => require('./SettingsScreen').default },
  { name: ROUTES.sources, getComponent: () => require('./sources/SourcesScreen').default },
  { name: ROUTES.keys, getComponent: () => require('./keys/KeysScreen').default },
  { name: ROUTES.backup, getComponent: () => require('./backup/BackupScreen').default },
];
