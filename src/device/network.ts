import type { Unsubscribe } from './subscription';

export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface HttpResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
}

/** Requests resolve for every HTTP status, and reject on a transport error or abort. */
export interface Network {
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /** Streams the body of a GET to `path`, replacing that file. Resolves to the HTTP status. */
  downloadToFile(request: HttpRequest, path: string): Promise<number>;
  /** Calls `listener` with the current state and then on every change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
