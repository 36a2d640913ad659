import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// React Navigation's stack reads this deprecated export, whose warning would head every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Only a failing test waits this long; a passing one on a busy machine needs the margin.
configure({ asyncUtilTimeout: 15_000 });

// The preset's AppState mock never calls a listener; the real module follows native events.
jest.mock('react-native/Libraries/AppState/AppState', () =>
  jest.requireActual('react-native/Libraries/AppState/AppState'),
);
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  __esModule: true,
  default: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: () => {},
    addListener: () => {},
    removeListeners: () => {},
  },
}));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. A list is the size of a TV screen, and each cell that of a poster.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 960, height: 540 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 138, height: 100 }),
  };
});
