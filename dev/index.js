import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';

// Each module loads only on its own platform, where its imports exist.
const adapters =
  Platform.OS === 'web'
    ? require('./createPreviewAdapters').createPreviewAdapters()
    : require('./createAndroidAdapters').createAndroidAdapters();

registerRootComponent(() => <App adapters={adapters} />);
