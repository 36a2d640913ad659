import NativeShareModule from 'react-native/Libraries/Share/NativeShareModule';

import { createDeviceSharing } from '../../device/createDeviceSharing';

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
}));

test('shareText sends the text to the native share sheet as its message', async () => {
  await createDeviceSharing().shareText('- Milk');

  expect(NativeShareModule.share.mock.calls[0][0]).toEqual({ message: '- Milk' });
});
