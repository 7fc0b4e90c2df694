import type { Task } from '@/shared/domain/plans/task';

const TIME_SLICE_MS = 24;

/** Rejects after `timeoutMs`. The underlying operation is not cancelled. */
export function rejectOnTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs `task` in time slices, returning to the event loop between them so the UI can render. */
export async function runTaskInSlices<Result>(task: Task<Result>): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    step = task.next();
  }
  return step.value;
}
