import type { Clock } from '../../device/clock';

export class TokenBucket {
  private tokenCount: number;
  private refillTime: number;

  constructor(
    private readonly clock: Clock,
    private readonly limit: { capacity: number; refillIntervalMs: number },
  ) {
    this.tokenCount = limit.capacity;
    this.refillTime = clock.getMonotonicTime();
  }

  /** Returns false when the bucket is empty. */
  takeToken(): boolean {
    const { capacity, refillIntervalMs } = this.limit;
    const now = this.clock.getMonotonicTime();
    this.tokenCount = Math.min(
      capacity,
      this.tokenCount + (now - this.refillTime) / refillIntervalMs,
    );
    this.refillTime = now;
    if (this.tokenCount < 1) {
      return false;
    }
    this.tokenCount -= 1;
    return true;
  }
}
