import { throwIfCancelled } from './backupErrors';

/** Lets key presses and rendering run, and then throws if `signal` has been aborted. */
export const yieldThread = async (signal) => {
  await new Promise((resolve) => {
    setTimeout(resolve);
  });
  throwIfCancelled(signal);
};
