/** A computation that yields between simulations, so that its caller can let the UI render. */
export type Task<Result> = Generator<void, Result, void>;

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
