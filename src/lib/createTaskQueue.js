/** Returns a function that runs each async task after the previous one has settled. */
export function createTaskQueue() {
  let previousTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`; the queue only needs to move on.
    previousTask = result.catch(() => {});
    return result;
  };
}
