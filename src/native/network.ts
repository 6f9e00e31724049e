import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import type { HttpRequest, HttpResponse, Network } from '../device/network';
import { prepareWritablePath } from './fileSystem';

const PROGRESS_INTERVAL_MS = 250;
// The library's defaults of 5 s and 15 s would expire before the caller's idle timeout.
const SOCKET_TIMEOUT_MS = 60_000;

// By default NetInfo polls a Google server on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

function readResponseHeaders(xhr: XMLHttpRequest): Record<string, string> {
  const matches = (xhr.getAllResponseHeaders() ?? '').matchAll(
    /^([^:\s]+): (.*)$/gm,
  );
  return Object.fromEntries(
    [...matches].map(([, name = '', value = '']) => [
      name.toLowerCase(),
      value,
    ]),
  );
}

// React Native's fetch reports no progress, which the idle timeout and size limit need.
function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    xhr.responseType = 'arraybuffer';
    xhr.withCredentials = false;
    Object.entries(request.headers).forEach(([name, value]) =>
      xhr.setRequestHeader(name, value),
    );
    xhr.onprogress = event => request.onProgress(event.loaded);
    xhr.onload = () =>
      resolve({
        status: xhr.status,
        headers: readResponseHeaders(xhr),
        body: new Uint8Array(xhr.response),
      });
    xhr.onerror = () => reject(new Error('XMLHttpRequest failed'));
    xhr.onabort = () => reject(new Error('XMLHttpRequest aborted'));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(request.body);
  });
}

async function downloadToFile(
  request: HttpRequest,
  path: string,
): Promise<number> {
  const toFile = await prepareWritablePath(path);
  if (request.signal.aborted) {
    throw new Error('Download aborted');
  }
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: request.url,
      toFile,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: SOCKET_TIMEOUT_MS,
      readTimeout: SOCKET_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: () => request.onProgress(0),
      progress: event => request.onProgress(event.bytesWritten),
    });
    request.signal.addEventListener('abort', () => {
      stopDownload(jobId);
      reject(new Error('Download aborted'));
    });
    promise.then(result => resolve(result.statusCode), reject);
  });
}

export const network: Network = {
  sendRequest,
  downloadToFile,
  subscribeToConnectivity: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected === true)),
};
