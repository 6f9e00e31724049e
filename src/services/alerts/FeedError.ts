import type { ProviderFailure } from '../../models/alertProvider';

export class FeedError extends Error {
  override name = 'FeedError';

  constructor(
    readonly failure: ProviderFailure,
    message: string,
  ) {
    super(message);
  }
}
