import { createPlaybackSession } from './createPlaybackSession';

/** Creates video sessions, and lets any part of the app pause the one that is open. */
export const createPlaybackService = (dependencies) => {
  const openSessions = new Set();

  return {
    createSession: (options) => createPlaybackSession(dependencies, options),

    /** Starts `session`, and returns the function that saves its position and releases it. */
    openSession: (session) => {
      openSessions.add(session);
      session.open();
      return () => {
        openSessions.delete(session);
        session.close();
      };
    },

    /** Pauses the film, or cancels the countdown to the next episode. Does nothing without one. */
    pause: () => openSessions.forEach((session) => session.pause()),
  };
};
