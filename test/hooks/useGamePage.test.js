import { render } from '@testing-library/react-native';

import { useGamePage } from '../../hooks/useGamePage';
import { createTestGameView } from '../support/createTestGameView';

const renderPage = () => {
  const gamePage = createTestGameView();
  const onRender = jest.fn();
  const Page = () => {
    const page = useGamePage();
    onRender(page);
    return <gamePage.GameView {...page.viewProps} />;
  };
  return { ...render(<Page />), gamePage, getPage: () => onRender.mock.lastCall[0] };
};

test('the client reaches the mounted page', async () => {
  const { getPage } = renderPage();
  const archivePath = require.resolve('@emulatorjs/core-fceumm/fceumm-legacy-wasm.data');
  const file = { name: 'core.data', uri: `file://${archivePath}`, sizeBytes: 1 };

  expect(await getPage().client.extractCore({ file })).toMatchObject({ system: 'nes' });
});

test('commands reject after the page has been unmounted', async () => {
  const { getPage, unmount } = renderPage();

  unmount();

  await expect(getPage().client.probeCapabilities()).rejects.toMatchObject({ code: 'pageClosed' });
});

test('a crash is reported and commands reject', async () => {
  const { gamePage, getPage } = renderPage();

  await gamePage.crash();

  expect(getPage().hasCrashed).toBe(true);
  await expect(getPage().client.probeCapabilities()).rejects.toMatchObject({ code: 'pageClosed' });
});
