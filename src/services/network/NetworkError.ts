export type NetworkFailure =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'tooLarge'
  | 'insecureUrl'
  | 'aborted';

export class NetworkError extends Error {
  override name = 'NetworkError';

  // The message omits the URL, which can contain a tile address or a bounding box.
  constructor(readonly failure: NetworkFailure) {
    super(`HTTP request failed: ${failure}`);
  }
}
