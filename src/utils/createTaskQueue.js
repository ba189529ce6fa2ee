/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only has to continue.
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
