import type { FileSystem } from '../../src/device/fileSystem';
import type { HttpRequest, Network } from '../../src/device/network';
import { concatBytes } from '../../src/utils/bytes';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import { recordActivity, type SimulatedPhone } from './simulatedPhone';

const SLOW_PACKET_BYTES = 2048;
const SLOW_PACKET_INTERVAL_MS = 100;

function describeRequest({ method, url, headers }: HttpRequest): string {
  return [method, url, headers.Range].filter(Boolean).join(' ');
}

/** Sends https://HOST/PATH to `servicesUrl`/HOST/PATH, so no request leaves the machine. */
export function createNetwork(
  phone: SimulatedPhone,
  servicesUrl: string,
  fileSystem: FileSystem,
): Network {
  async function waitForBandwidth(signal: AbortSignal): Promise<void> {
    do {
      if (phone.getState().networkSpeed !== 'fast') {
        await new Promise(resolve =>
          setTimeout(resolve, SLOW_PACKET_INTERVAL_MS),
        );
      }
      if (signal.aborted || phone.getState().isAirplaneMode) {
        throw new Error('Connection closed');
      }
    } while (phone.getState().networkSpeed === 'stalled');
  }

  async function streamResponse(
    request: HttpRequest,
    onPacket: (packet: Uint8Array) => unknown,
  ): Promise<Response> {
    const { url, method, headers, body, signal } = request;
    recordActivity(phone, 'Requested', describeRequest(request));
    await waitForBandwidth(signal);
    const { host, pathname, search } = new URL(url);
    const response = await fetch(`${servicesUrl}/${host}${pathname}${search}`, {
      method,
      // An explicit value stops fetch from adding "no-cache", which disables 304 responses.
      headers: { 'Cache-Control': 'max-age=0', ...headers },
      body,
      signal,
      cache: 'no-store',
    });
    let receivedBytes = 0;
    for await (const chunk of response.body ?? []) {
      const packetBytes =
        phone.getState().networkSpeed === 'fast'
          ? chunk.length
          : SLOW_PACKET_BYTES;
      for (let offset = 0; offset < chunk.length; offset += packetBytes) {
        await waitForBandwidth(signal);
        const packet = chunk.subarray(offset, offset + packetBytes);
        await onPacket(packet);
        receivedBytes += packet.length;
        request.onProgress(receivedBytes);
        signal.throwIfAborted();
      }
    }
    return response;
  }

  return {
    async sendRequest(request) {
      const packets: Uint8Array[] = [];
      const { status, headers } = await streamResponse(request, packet =>
        packets.push(packet),
      );
      return {
        status,
        headers: Object.fromEntries(headers),
        body: concatBytes(...packets),
      };
    },
    async downloadToFile(request, path) {
      await fileSystem.writeFile(path, new Uint8Array());
      const { status } = await streamResponse(request, packet =>
        fileSystem.appendFile(path, packet),
      );
      return status;
    },
    subscribeToConnectivity: listener =>
      subscribeToValue(phone, state => !state.isAirplaneMode, listener),
  };
}
