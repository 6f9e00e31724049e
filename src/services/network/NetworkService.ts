import { createStore } from 'zustand/vanilla';
import type { HttpRequest, HttpResponse } from '../../device/network';
import { APP_VERSION } from '../../models/appVersion';
import type { Dependencies } from '../app/services';
import { NetworkError, type NetworkFailure } from './NetworkError';

export const DEFAULT_IDLE_TIMEOUT_MS = 20_000;

export interface RequestOptions extends Partial<
  Pick<HttpRequest, 'method' | 'headers' | 'body' | 'signal' | 'onProgress'>
> {
  url: string;
  maxBytes: number;
  /** The longest interval without received bytes. */
  idleTimeoutMs?: number;
}

/** The app's only way to the network: HTTPS only, with a size limit and an idle timeout. */
export class NetworkService {
  readonly store = createStore(() => ({ isOnline: false }));

  constructor(private readonly dependencies: Dependencies<'device' | 'scope'>) {
    const { device, scope } = dependencies;
    scope.addCleanup(
      device.network.subscribeToConnectivity(isOnline =>
        this.store.setState({ isOnline }),
      ),
    );
  }

  get isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  /** Resolves for every HTTP status; rejects only with NetworkError. */
  async sendRequest(options: RequestOptions): Promise<HttpResponse> {
    const { network } = this.dependencies.device;
    const response = await this.runRequest(options, request =>
      network.sendRequest(request),
    );
    // Progress events are throttled, so the final size needs its own check.
    if (response.body.length > options.maxBytes) {
      throw new NetworkError('tooLarge');
    }
    return response;
  }

  /** Streams the response to a plaintext file and resolves to the HTTP status. */
  downloadToFile(options: RequestOptions, path: string): Promise<number> {
    const { network } = this.dependencies.device;
    return this.runRequest(options, request =>
      network.downloadToFile(request, path),
    );
  }

  private assertRequestAllowed({ url, signal }: RequestOptions): void {
    if (!/^https:\/\//i.test(url)) {
      throw new NetworkError('insecureUrl');
    }
    if (signal?.aborted || this.dependencies.scope.isClosed) {
      throw new NetworkError('aborted');
    }
    if (!this.isOnline) {
      throw new NetworkError('offline');
    }
  }

  private getUserAgent(): string {
    const { contact } = this.dependencies.device.config;
    return contact
      ? `Holdfast/${APP_VERSION} (${contact})`
      : `Holdfast/${APP_VERSION}`;
  }

  private async runRequest<Result>(
    options: RequestOptions,
    sendRequest: (request: HttpRequest) => Promise<Result>,
  ): Promise<Result> {
    this.assertRequestAllowed(options);
    const { scope } = this.dependencies;
    const { maxBytes, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS } = options;
    const controller = new AbortController();
    let abortReason: NetworkFailure | undefined;
    const abortRequest = (reason: NetworkFailure) => {
      abortReason ??= reason;
      controller.abort();
    };
    const cancelRequest = () => abortRequest('aborted');
    const startIdleTimer = () =>
      scope.setTimer(() => abortRequest('timeout'), idleTimeoutMs);

    let cancelIdleTimer = startIdleTimer();
    const removeCleanup = scope.addCleanup(cancelRequest);
    options.signal?.addEventListener('abort', cancelRequest);
    try {
      return await sendRequest({
        url: options.url,
        method: options.method ?? 'GET',
        headers: { 'User-Agent': this.getUserAgent(), ...options.headers },
        body: options.body,
        signal: controller.signal,
        onProgress(receivedBytes) {
          cancelIdleTimer();
          cancelIdleTimer = startIdleTimer();
          if (receivedBytes > maxBytes) {
            abortRequest('tooLarge');
          } else {
            options.onProgress?.(receivedBytes);
          }
        },
      });
    } catch {
      throw new NetworkError(
        abortReason ?? (this.isOnline ? 'unreachable' : 'offline'),
      );
    } finally {
      cancelIdleTimer();
      removeCleanup();
      options.signal?.removeEventListener('abort', cancelRequest);
    }
  }
}
