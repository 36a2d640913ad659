import { createBridge } from './createBridge';
import { createCommandHandlers } from './createCommandHandlers';

// react-native-webview dispatches the app's messages on `document`, not on `window`.
const bridge = createBridge((text) => window.ReactNativeWebView.postMessage(text));
const commandHandlers = createCommandHandlers(bridge.emitEvent);
document.addEventListener('message', ({ data }) => bridge.receiveMessage(data, commandHandlers));
bridge.emitEvent('ready');
