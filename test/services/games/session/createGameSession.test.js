import {
  createGameSession,
  QUIT_TIMEOUT_MS,
} from '../../../../services/games/session/createGameSession';

afterEach(() => jest.useRealTimers());

test('saving before quitting rejects when the page never answers', async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  const client = { flushBatterySave: () => new Promise(() => {}) };
  const session = createGameSession({ client, adapters: {}, gameId: 'snes:Star Hop' });

  const saving = session.saveBeforeQuit();
  jest.advanceTimersByTime(QUIT_TIMEOUT_MS);

  await expect(saving).rejects.toMatchObject({ code: 'unexpected' });
});
