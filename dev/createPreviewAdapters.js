import { createDeviceHttp } from '../device/createDeviceHttp';
import { DEVELOPMENT_BUILD_SETTINGS } from './buildSettings';
import { addFontFallback } from './preview/addFontFallback';
import { createPreviewAudio } from './preview/createPreviewAudio';
import { createPreviewFocus } from './preview/createPreviewFocus';
import { createPreviewRemote } from './preview/createPreviewRemote';
import { createPreviewSharing } from './preview/createPreviewSharing';
import { createPreviewSystemUi } from './preview/createPreviewSystemUi';
import { createPreviewVideo } from './preview/createPreviewVideo';
import { exposeApp } from './preview/exposeApp';
import { createDisplayStandIn } from './standIns/createDisplayStandIn';
import { createNetworkStandIn } from './standIns/createNetworkStandIn';
import { createServerAdapters, STAND_IN_URL } from './standIns/createServerAdapters';
import { createSystemInfoStandIn } from './standIns/createSystemInfoStandIn';
import { createPreviewGameView } from './standIns/PreviewGameView';
import { redirectToFakes } from './standIns/redirectToFakes';

/** The adapters of the browser preview. `?session=<id>` opens a separate installation. */
export const createPreviewAdapters = () => {
  const parameters = new URLSearchParams(window.location.search);
  const { toggleDrive, ...server } = createServerAdapters(parameters.get('session') ?? 'preview');
  const network = createNetworkStandIn();
  addFontFallback();
  exposeApp();

  window.addEventListener(
    'keydown',
    async ({ altKey, code }) => {
      if (altKey && code === 'KeyU') {
        await toggleDrive();
      } else if (altKey && code === 'KeyO') {
        network.setConnected(!(await network.isConnected()));
      }
    },
    { capture: true },
  );

  return {
    ...server,
    storage: {
      ...server.storage,
      ...createPreviewSystemUi({ isAccessDenied: parameters.has('denyAccess') }),
    },
    audio: createPreviewAudio(),
    buildSettings: DEVELOPMENT_BUILD_SETTINGS,
    // A browser has no clock app.
    clock: { startTimer: async () => false, dismissExpiredTimers: async () => false },
    display: createDisplayStandIn(),
    focus: createPreviewFocus(),
    GameView: createPreviewGameView(`${STAND_IN_URL}/game-page.html`),
    haptics: { playKeyPress: async () => {} },
    http: redirectToFakes(createDeviceHttp(), {
      providersUrl: `${STAND_IN_URL}/providers`,
      network,
    }),
    network,
    remote: createPreviewRemote(),
    sharing: createPreviewSharing(),
    systemInfo: createSystemInfoStandIn(navigator.languages.map((tag) => tag.split('-')[0])),
    video: createPreviewVideo(),
  };
};
