import { once } from 'node:events';

/** Serves the express `app` on 127.0.0.1. Port 0 takes any free port. */
export const listenOnLoopback = async (app, port = 0) => {
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
};
