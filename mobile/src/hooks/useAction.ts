import { useRef, useState } from 'react';
import { getErrorMessage } from '../services/errors';

/** The busy and error state of a user-started task. */
export function useAction() {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  /** Does nothing while an earlier task is running, so a double tap acts once. */
  function runTask(task: () => Promise<unknown>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    task()
      .catch((failure: unknown) => setError(getErrorMessage(failure)))
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }

  return { runTask, isBusy, error };
}
