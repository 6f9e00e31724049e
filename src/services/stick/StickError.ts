import type { StickFailure } from '../../models/stick';

export class StickError extends Error {
  constructor(
    readonly failure: StickFailure,
    message: string,
  ) {
    super(message);
    this.name = 'StickError';
  }
}
