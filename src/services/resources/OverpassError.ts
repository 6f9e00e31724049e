import type { OverpassFailure } from '../../models/resource';

export class OverpassError extends Error {
  override name = 'OverpassError';

  constructor(
    readonly failure: OverpassFailure,
    message: string,
  ) {
    super(message);
  }
}
