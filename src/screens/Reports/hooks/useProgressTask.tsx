import { useEffect, useRef, useState, type ReactNode } from 'react';

import { ProgressSheet } from '@/components/shared/overlay/ProgressSheet';

export interface TaskControls {
  signal: AbortSignal;
  showProgress(message: string, fraction: number): void;
}

interface ProgressTask {
  /** Shows the progress sheet from the task's first `showProgress` until it ends or is cancelled. */
  runTask<Result>(
    title: string,
    task: (controls: TaskControls) => Promise<Result>,
  ): Promise<Result>;
  progressSheet: ReactNode;
}

export function useProgressTask(): ProgressTask {
  const [progress, setProgress] = useState<{ title: string; message: string; fraction: number }>();
  const currentController = useRef<AbortController>(null);

  useEffect(() => () => currentController.current?.abort(), []);

  async function runTask<Result>(
    title: string,
    task: (controls: TaskControls) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const { signal } = controller;
    currentController.current = controller;
    try {
      return await task({
        signal,
        showProgress(message, fraction) {
          if (!signal.aborted) setProgress({ title, message, fraction });
        },
      });
    } finally {
      // Also ends the requests that a failed task left running.
      controller.abort();
      if (currentController.current === controller) setProgress(undefined);
    }
  }

  function cancelTask(): void {
    currentController.current?.abort();
    setProgress(undefined);
  }

  return {
    runTask,
    progressSheet: progress && <ProgressSheet {...progress} onCancel={cancelTask} />,
  };
}
