import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef();
