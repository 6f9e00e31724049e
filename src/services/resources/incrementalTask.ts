import type { Clock } from '../../device/clock';

const TIME_SLICE_MS = 12;

/** A long computation that yields wherever it can be suspended. */
export type IncrementalTask<Result> = Generator<void, Result, void>;

export function* flatMapIncrementally<Item, Result>(
  items: Item[],
  convertItem: (item: Item) => Result[],
): IncrementalTask<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(...convertItem(item));
    yield;
  }
  return results;
}

/** Releases the JS thread between time slices, so that `task` never delays an SOS. */
export async function runIncrementally<Result>(
  task: IncrementalTask<Result>,
  clock: Pick<Clock, 'getMonotonicTime' | 'yieldThread'>,
): Promise<Result> {
  let sliceStartTime = clock.getMonotonicTime();
  let step = task.next();
  while (!step.done) {
    if (clock.getMonotonicTime() - sliceStartTime > TIME_SLICE_MS) {
      await clock.yieldThread();
      sliceStartTime = clock.getMonotonicTime();
    }
    step = task.next();
  }
  return step.value;
}
