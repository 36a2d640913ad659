import '../support/native/installNativeModules';

import { createNetworkStandIn } from '../../dev/standIns/createNetworkStandIn';
import { createDeviceNetwork } from '../../device/createDeviceNetwork';
import { emitNetworkState } from '../support/native/networkModule';

describe.each([
  ['device', () => ({ ...createDeviceNetwork(), setConnected: emitNetworkState })],
  ['stand-in', createNetworkStandIn],
])('network contract: %s', (_, createNetwork) => {
  test.each([true, false])('isConnected returns the current state, %p', async (isConnected) => {
    const network = createNetwork();
    network.setConnected(isConnected);
    expect(await network.isConnected()).toBe(isConnected);
  });

  test('a listener is called once for each change', () => {
    const network = createNetwork();
    const listener = jest.fn();
    network.subscribe(listener);
    [false, false, true, true].forEach((isConnected) => network.setConnected(isConnected));
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('a listener is not called after it unsubscribes', () => {
    const network = createNetwork();
    const listener = jest.fn();
    const unsubscribe = network.subscribe(listener);
    unsubscribe();
    network.setConnected(false);
    expect(listener).not.toHaveBeenCalled();
  });
});
