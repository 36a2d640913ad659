import express from 'express';

/**
 * Serves a request for https://<host>/<path> at /<host>/<path>. Each of `fakes` has a `router` for
 * the hosts of one provider.
 */
export const createProviderRouter = (fakes) => {
  const router = express.Router();
  Object.values(fakes).forEach((fake) => router.use(fake.router));
  return router;
};
