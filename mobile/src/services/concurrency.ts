export type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialRunner(): SerialRunner {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}

export type CoalescingRunner = (task: () => Promise<void>) => Promise<void>;

/** Like a serial runner, but calls made while a task is waiting to start share that task. */
export function createCoalescingRunner(): CoalescingRunner {
  const runSerially = createSerialRunner();
  let waitingRun: Promise<void> | undefined;
  return (task) => {
    waitingRun ??= runSerially(() => {
      waitingRun = undefined;
      return task();
    });
    return waitingRun;
  };
}
