/** Returns enqueueTask(task), which runs async tasks one at a time and settles as its task does. */
export function createTaskQueue() {
  let tail = Promise.resolve();

  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
