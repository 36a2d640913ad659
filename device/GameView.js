import { useAssets } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import gamePageAsset from '../assets/generated/game-page.html';

// The library opens a URL outside its whitelist in the browser, so every URL must reach the guard.
const ALL_ORIGINS = ['*'];
// Android does not consult the guard about the load that `source` starts.
const denyNavigation = () => false;

/** Shows the game page. expo-asset copies it from the APK to a file:// URI in the cache. */
const GameView = ({ ref, onMessage, onCrash, style }) => {
  // Loaded with the first game, to keep it off the startup path.
  const { WebView } = require('react-native-webview');
  const webViewRef = useRef(null);
  const [assets, assetError] = useAssets(gamePageAsset);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (text) => webViewRef.current?.postMessage(text),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  useEffect(() => {
    if (assetError) onCrash();
  }, [assetError, onCrash]);

  return (
    <View style={style}>
      {assets && (
        <WebView
          ref={webViewRef}
          source={{ uri: assets[0].localUri }}
          allowFileAccess
          allowFileAccessFromFileURLs
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={denyNavigation}
          setSupportMultipleWindows={false}
          mediaPlaybackRequiresUserAction={false}
          setBuiltInZoomControls={false}
          overScrollMode="never"
          textZoom={100}
          onMessage={(event) => onMessage(event.nativeEvent.data)}
          onRenderProcessGone={() => onCrash()}
          onError={() => onCrash()}
          style={styles.webView}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The default is white, which would flash before the page paints.
  webView: { backgroundColor: 'transparent' },
});

export default GameView;
