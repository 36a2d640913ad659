import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceAdapters } from './device/createDeviceAdapters';

const adapters = createDeviceAdapters();

registerRootComponent(() => <App adapters={adapters} />);
