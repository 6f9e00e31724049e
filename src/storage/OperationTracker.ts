/** Guarantees that no tracked operation is running or can start once `close` resolves. */
export class OperationTracker {
  private readonly pendingOperations = new Set<Promise<unknown>>();
  private isClosed = false;

  async runOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed) {
      throw new Error('Storage is closed');
    }
    const promise = operation();
    this.pendingOperations.add(promise);
    try {
      return await promise;
    } finally {
      this.pendingOperations.delete(promise);
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.pendingOperations]);
  }
}
