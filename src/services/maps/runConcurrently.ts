export const WORKER_COUNT = 4;

/** After the first failure no task starts; it rejects once the running tasks have settled. */
export async function runConcurrently<Item extends object>(
  items: Item[],
  runTask: (item: Item) => Promise<unknown>,
): Promise<void> {
  const queue = [...items];
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    for (
      let item = queue.shift();
      item && errors.length === 0;
      item = queue.shift()
    ) {
      await runTask(item).catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
