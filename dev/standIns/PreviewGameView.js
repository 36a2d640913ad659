import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0, position: 'absolute' };

/** Returns a GameView for the browser preview: an iframe of the page that createGamePageRouter serves. */
export const createPreviewGameView = (pageUrl) => {
  const pageOrigin = new URL(pageUrl, window.location.href).origin;

  const PreviewGameView = ({ ref, onMessage, style }) => {
    const frameRef = useRef(null);

    useImperativeHandle(
      ref,
      () => ({
        postMessage: (text) => frameRef.current?.contentWindow.postMessage(text, pageOrigin),
        requestFocus: () => frameRef.current?.contentWindow.focus(),
      }),
      [],
    );

    useEffect(() => {
      const handleMessage = ({ source, data }) => {
        if (source !== frameRef.current?.contentWindow) return;
        if (data.type === 'escape') {
          document.body.dispatchEvent(
            new KeyboardEvent('keyup', { key: 'Escape', bubbles: true, cancelable: true }),
          );
        } else {
          onMessage(data.text);
        }
      };
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    }, [onMessage]);

    return (
      <View style={style}>
        <iframe
          ref={frameRef}
          src={pageUrl}
          title="Game"
          allow="autoplay; gamepad; screen-wake-lock"
          style={FRAME_STYLE}
        />
      </View>
    );
  };

  return PreviewGameView;
};
