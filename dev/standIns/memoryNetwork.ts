import type { HttpResponse, Network } from '../../src/device/network';
import { convertToBytes } from '../../src/utils/bytes';

/** Response bodies by URL prefix. The first matching prefix is used. */
export type HostedContent = Record<string, string | Uint8Array>;

function createResponse(body: Uint8Array, rangeHeader = ''): HttpResponse {
  const [, start, end] = /^bytes=(\d+)-(\d+)$/.exec(rangeHeader) ?? [];
  if (!start) {
    return { status: 200, headers: {}, body };
  }
  return {
    status: 206,
    headers: { 'content-range': `bytes ${start}-${end}/${body.length}` },
    body: body.slice(Number(start), Number(end) + 1),
  };
}

/** Answers without sockets, so the order of events is deterministic. */
export function createMemoryNetwork(hostedContent: HostedContent): Network {
  return {
    async sendRequest({ url, headers }) {
      const [, content] =
        Object.entries(hostedContent).find(([prefix]) =>
          url.startsWith(prefix),
        ) ?? [];
      if (content === undefined) {
        return { status: 404, headers: {}, body: new Uint8Array() };
      }
      return createResponse(
        typeof content === 'string' ? convertToBytes(content) : content,
        headers.Range,
      );
    },
    downloadToFile: () =>
      Promise.reject(new Error('The memory network serves only sendRequest')),
    subscribeToConnectivity(listener) {
      listener(true);
      return () => {};
    },
  };
}
