import { render, screen } from '@testing-library/react-native';

import ThemedText from '../../components/ThemedText';
import { AdaptersContext } from '../../context/AdaptersContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { createDisplayStandIn } from '../../dev/standIns/createDisplayStandIn';

test('aria-live reaches Android as a live region', async () => {
  render(
    <AdaptersContext value={{ display: createDisplayStandIn() }}>
      <ThemeProvider layout="phone" appearance="light">
        <ThemedText aria-live="polite">4 servings</ThemedText>
      </ThemeProvider>
    </AdaptersContext>,
  );

  expect(await screen.findByText('4 servings')).toHaveProp('accessibilityLiveRegion', 'polite');
});
