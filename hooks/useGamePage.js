import { useEffect, useState } from 'react';

import { createGamePageClient } from '../services/games/page/createGamePageClient';

const connectGamePage = (onCrash) => {
  let view = null;
  const client = createGamePageClient({ postMessage: (text) => view?.postMessage(text) });

  return {
    client,
    requestFocus: () => view?.requestFocus(),
    viewProps: {
      ref: (handle) => {
        view = handle;
      },
      onMessage: client.receiveMessage,
      onCrash: () => {
        client.dispose();
        onCrash();
      },
    },
  };
};

/**
 * Returns `{ client, viewProps, requestFocus, hasCrashed }` for one mounted
 * `<GameView {...viewProps} />`. After a crash or an unmount every command rejects; mount the
 * calling component again for a new page.
 */
export const useGamePage = () => {
  const [hasCrashed, setHasCrashed] = useState(false);
  const [page] = useState(() => connectGamePage(() => setHasCrashed(true)));

  useEffect(() => page.client.dispose, [page]);

  return { ...page, hasCrashed };
};
