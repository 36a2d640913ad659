/** Follows background promises, so that a failure is reported and `stop` can wait for them. */
export const createTaskTracker = (onError) => {
  const tasks = new Set();

  return {
    /** Returns a promise for the end of `promise` that never rejects. */
    trackTask: (promise) => {
      const task = promise.catch(onError).then(() => {
        tasks.delete(task);
      });
      tasks.add(task);
      return task;
    },
    waitForTasks: async () => {
      while (tasks.size > 0) {
        await Promise.all(tasks);
      }
    },
  };
};
