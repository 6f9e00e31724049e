import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';
import type { Interval } from './model';

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  drawNumber([min, max]: Interval): number {
    return min + (max - min) * uniformFloat64(this.generator);
  }

  drawBoolean(probability: number): boolean {
    return uniformFloat64(this.generator) < probability;
  }

  drawBytes(length: number): Uint8Array {
    return Uint8Array.from({ length }, () => this.generator.next());
  }

  /** An independent stream, so that one policy's draws do not change another's. */
  forkStream(): Random {
    return new Random(this.generator.next());
  }
}
