import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setUpApp } from '../support/setUpApp';
import { press } from '../support/userActions';

const startApp = setUpApp();

const NAVIGATION_BAR_HEIGHT = 48;
const PAGE_MARGIN = 16;

beforeEach(() =>
  useSafeAreaInsets.mockReturnValue({ top: 24, right: 0, bottom: NAVIGATION_BAR_HEIGHT, left: 0 }),
);

test('a sheet opened from a tab clears the navigation bar', async () => {
  await startApp({ layout: 'phone', files: ['Salt Harbour (1994).mkv'], sourceKind: 'video' });
  await press('Media');

  await press('Title');

  const sheet = within(screen.UNSAFE_getByType(Modal));
  const { contentContainerStyle } = sheet.UNSAFE_getByType(ScrollView).props;
  expect(contentContainerStyle).toContainEqual(
    expect.objectContaining({ paddingBottom: NAVIGATION_BAR_HEIGHT + PAGE_MARGIN }),
  );
});

test("a screen's body ends above the keyboard", async () => {
  await startApp({ layout: 'phone' });
  await press('Recipes');
  const [body] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children;
  const layout = { x: 0, y: 100, width: 390, height: 640 };
  await act(async () => fireEvent(body, 'layout', { nativeEvent: { layout }, persist: () => {} }));

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 296 } }),
  );

  expect(body.props.style).toContainEqual({ paddingBottom: 240 });
});
