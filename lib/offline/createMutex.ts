/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createMutex() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    // A rejection reaches the caller of its own task and does not cancel later tasks.
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
