import '../support/native/installNativeModules';

import { render, screen, waitFor } from '@testing-library/react-native';

import { createDeviceDisplay } from '../../device/createDeviceDisplay';
import { navigationBar } from '../support/native/navigationBarModule';

const { ThemedNavigationBar, HiddenSystemBars } = createDeviceDisplay();

const SystemBars = ({ isDark = false, isFullScreen = false }) => (
  <>
    <ThemedNavigationBar isDark={isDark} />
    {isFullScreen && <HiddenSystemBars />}
  </>
);

test('the navigation bar returns after a full screen closes', async () => {
  render(<SystemBars isFullScreen />);
  await waitFor(() => expect(navigationBar.isHidden).toBe(true));

  screen.rerender(<SystemBars />);

  await waitFor(() => expect(navigationBar.isHidden).toBe(false));
});

test.each([
  ['light', true],
  ['dark', false],
])('the navigation bar has %s buttons when isDark is %s', async (buttonStyle, isDark) => {
  render(<SystemBars isDark={isDark} />);

  await waitFor(() => expect(navigationBar.buttonStyle).toBe(buttonStyle));
});
