import path from 'node:path';

import cors from 'cors';
import express from 'express';

import { decodeCall, encodeCall } from '../callEncoding';
import { createGamePageRouter } from './createGamePageRouter';
import { createProviderFakes } from './createProviderFakes';
import { createProviderRouter } from './createProviderRouter';
import { createSession } from './createSession';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const SESSION_ID_PATTERN = /^[\w-]+$/;
// The largest call carries an N64 save state.
const MAXIMUM_CALL_SIZE = '64mb';

/** Refuses web pages from elsewhere, also when their host name resolves to this computer. */
const requireLoopback = (request, response, next) => {
  const hostOrigin = `http://${request.get('host')}`;
  const isAllowed = [hostOrigin, request.get('origin') ?? hostOrigin].every((origin) =>
    LOOPBACK_ORIGIN_PATTERN.test(origin),
  );
  return isAllowed ? next() : response.sendStatus(403);
};

const createSessionRouter = () => {
  const router = express.Router();
  const sendFile = (response, filePath) => response.sendFile(filePath, { dotfiles: 'allow' });

  router.post(
    '/calls/:objectName/:functionName',
    express.text({ limit: MAXIMUM_CALL_SIZE }),
    async ({ params, body }, response) => {
      const target = response.locals.session[params.objectName];
      try {
        response.send(
          encodeCall({ result: await target[params.functionName](...decodeCall(body)) }),
        );
      } catch (error) {
        response.send(encodeCall({ errorMessage: error.message }));
      }
    },
  );
  router.get('/storage/*segments', ({ params }, response) =>
    response.locals.session.resolveStoragePath(`/${params.segments.join('/')}`).then(
      (filePath) => sendFile(response, filePath),
      () => response.sendStatus(404),
    ),
  );
  router.get('/files/*segments', ({ params }, response) =>
    sendFile(response, response.locals.session.appFiles.resolveHostPath(params.segments.join('/'))),
  );
  return router;
};

/**
 * The database, files and providers behind the development entry. Each session id is a separate
 * installation under `dataDirectory`, with `driveDirectory` as its USB drive.
 */
export const createStandInServer = async ({ dataDirectory, driveDirectory }) => {
  const sessionsById = new Map();

  const loadSession = async ({ params: { sessionId } }, response, next) => {
    if (!SESSION_ID_PATTERN.test(sessionId)) {
      return response.sendStatus(400);
    }
    if (!sessionsById.has(sessionId)) {
      const directory = path.join(dataDirectory, 'sessions', sessionId);
      sessionsById.set(sessionId, createSession({ directory, driveDirectory }));
    }
    response.locals.session = await sessionsById.get(sessionId);
    return next();
  };

  return express()
    .use(
      requireLoopback,
      cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'] }),
    )
    .use('/sessions/:sessionId', loadSession, createSessionRouter())
    .use(createGamePageRouter())
    .use('/providers', createProviderRouter(createProviderFakes()));
};
