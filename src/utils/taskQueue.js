/** Runs asynchronous tasks one at a time. Urgent tasks precede the others, each kind in order. */
export function createTaskQueue() {
  const urgentTasks = [];
  const normalTasks = [];
  let isRunning = false;

  async function runTasks() {
    isRunning = true;
    while (urgentTasks.length + normalTasks.length > 0) {
      const { task, resolve, reject } = urgentTasks.shift() ?? normalTasks.shift();
      try {
        resolve(await task());
      } catch (error) {
        reject(error);
      }
    }
    isRunning = false;
  }

  return {
    enqueue(task, { isUrgent = false } = {}) {
      return new Promise((resolve, reject) => {
        (isUrgent ? urgentTasks : normalTasks).push({ task, resolve, reject });
        if (!isRunning) runTasks();
      });
    },
  };
}
