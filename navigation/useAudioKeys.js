import { useEffect } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useServices } from '../context/ServicesContext';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routeNames';

const ROUTES_WITH_OWN_KEYS = [ROUTES.player, ROUTES.gamePlayer];

/** Sends the remote's media keys to music and radio, from every screen but the two players. */
export const useAudioKeys = () => {
  const { remote } = useAdapters();
  const { audio } = useServices();

  useEffect(
    () =>
      remote.subscribeToKeys(({ key, phase }) => {
        const routeName = navigationRef.getCurrentRoute()?.name;
        if (phase !== 'holdEnd' && !ROUTES_WITH_OWN_KEYS.includes(routeName)) {
          audio.handleMediaKey(key);
        }
      }),
    [remote, audio],
  );
};
