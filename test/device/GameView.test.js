import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { createRef } from 'react';
import { Linking } from 'react-native';
import RNCWebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import GameView from '../../device/GameView';

const PAGE_URI = 'file:///data/user/0/app/cache/ExponentAsset-1.html';

// Metro turns an imported asset into a registry id.
jest.mock('../../assets/generated/game-page.html', () => 1, { virtual: true });
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('react-native').View,
  Commands: { postMessage: jest.fn(), requestFocus: jest.fn() },
}));

const renderView = async () => {
  const props = { ref: createRef(), onMessage: jest.fn(), onCrash: jest.fn() };
  render(<GameView {...props} />);
  const nativeView = await waitFor(() => screen.UNSAFE_getByProps({ messagingEnabled: true }));
  return { ...props, nativeProps: nativeView.props };
};

beforeEach(() => jest.spyOn(Asset, 'loadAsync').mockResolvedValue([{ localUri: PAGE_URI }]));

test('loads the page from its file, with access to files and to no other origin', async () => {
  const { nativeProps } = await renderView();

  expect(nativeProps).toMatchObject({
    newSource: { uri: PAGE_URI },
    allowFileAccess: true,
    allowFileAccessFromFileURLs: true,
  });
  expect(nativeProps.allowUniversalAccessFromFileURLs).toBeUndefined();
});

test.each(['https://example.test/', 'intent://open', 'file:///storage/other.html'])(
  'denies navigation to %s and opens no other app',
  async (url) => {
    const { nativeProps } = await renderView();

    nativeProps.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 7 } });

    expect(RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(false, 7);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test('passes on the text of a message from the page', async () => {
  const { nativeProps, onMessage } = await renderView();

  nativeProps.onMessage({ nativeEvent: { data: 'text' } });

  expect(onMessage).toHaveBeenCalledWith('text');
});

test('posts a message to the page', async () => {
  const { ref } = await renderView();

  ref.current.postMessage('text');

  expect(Commands.postMessage).toHaveBeenCalledWith(expect.anything(), 'text');
});

test('reports a renderer that has gone', async () => {
  const { nativeProps, onCrash } = await renderView();

  act(() => nativeProps.onRenderProcessGone({ nativeEvent: { didCrash: false } }));

  expect(onCrash).toHaveBeenCalledTimes(1);
});

test('reports a page that cannot be copied out of the app', async () => {
  Asset.loadAsync.mockRejectedValue(new Error('No space left'));
  const onCrash = jest.fn();

  render(<GameView onMessage={jest.fn()} onCrash={onCrash} />);

  await waitFor(() => expect(onCrash).toHaveBeenCalled());
});
