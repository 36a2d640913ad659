import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../navigation/routeNames';

/** Returns `openTab(route, params)`, which also closes any screens above the tabs. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return (route, params) =>
    navigation.navigate(ROUTES.tabs, { screen: route, params }, { pop: true });
};
