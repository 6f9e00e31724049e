import { createHash } from 'node:crypto';
import { PlaintextPartFile } from '../../src/services/downloads/partFile';
import { MAX_CHUNK_BYTES } from '../../src/services/downloads/transferFile';
import { DownloadService } from '../../src/services/downloads/DownloadService';
import { DEFAULT_IDLE_TIMEOUT_MS } from '../../src/services/network/NetworkService';
import { readDownloads } from '../../src/storage/queries/downloads';
import { startServer } from '../support/startServer';
import { startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

const CONTENT = Buffer.alloc(10_000_000, 'pattern of 23 bytes ...');
const KEY = 'sample/file';
const JOB = {
  kind: 'sample',
  id: 'file',
  url: 'https://files.example/file.bin',
  sizeBytes: CONTENT.length,
  sha256: createHash('sha256').update(CONTENT).digest('hex'),
  metadata: null,
};

function sendRange({ start, end }, response, content = CONTENT) {
  response
    .writeHead(206, {
      'Content-Range': `bytes ${start}-${end}/${content.length}`,
    })
    .end(content.subarray(start, end + 1));
}

function leaveUnanswered() {}

async function createDownloader(app) {
  const downloads = new DownloadService(app.services);
  await downloads.registerInstaller('sample', {
    openPartFile: job => new PlaintextPartFile(app.services, job.sha256),
    installFile: (_job, file) =>
      app.device.fileSystem.moveFile(file.path, 'installed'),
  });
  return downloads;
}

/** Serves the first chunk correctly and later ones through `server.respond`. */
async function startDownload(respond) {
  const server = { respond, ranges: [] };
  const servicesUrl = await startServer((request, response) => {
    if (!request.url.endsWith('file.bin')) {
      return response.writeHead(404).end();
    }
    const [start, end] = request.headers.range?.match(/\d+/g).map(Number) ?? [];
    server.ranges.push({ start, end });
    (server.ranges.length === 1 ? sendRange : server.respond)(
      { start, end },
      response,
    );
  });
  const app = await startTestApp({ servicesUrl });
  const downloads = await createDownloader(app);
  await downloads.startDownload(JOB);
  await waitUntil(() => server.ranges.length > 1);
  return {
    app,
    server,
    downloads,
    waitForStatus: name =>
      waitUntil(
        () =>
          downloads.getDownload(KEY)?.status.name === name &&
          downloads.getDownload(KEY),
      ),
    async waitForInstalledHash() {
      await waitUntil(() => app.device.fileSystem.getFileSize('installed'));
      return app.device.fileSystem.hashFile('installed');
    },
    countRequestsFromStart: () =>
      server.ranges.filter(range => range.start === 0).length,
  };
}

test('never requests more than the maximum chunk size', async () => {
  const download = await startDownload(sendRange);

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
  expect(
    Math.max(
      ...download.server.ranges.map(({ start, end }) => end - start + 1),
    ),
  ).toBe(MAX_CHUNK_BYTES);
});

test('resumes after a stall', async () => {
  const download = await startDownload(leaveUnanswered);
  download.server.respond = sendRange;
  await download.app.clock.advanceTime(DEFAULT_IDLE_TIMEOUT_MS);
  await download.waitForStatus('waitingForNetwork');
  await download.app.clock.advanceTime(1000);

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
  expect(download.countRequestsFromStart()).toBe(1);
});

test('resumes as soon as connectivity returns', async () => {
  const download = await startDownload((_range, response) =>
    response.destroy(),
  );
  download.app.phone.setState({ isAirplaneMode: true });
  await download.waitForStatus('waitingForNetwork');
  download.server.respond = sendRange;
  download.app.phone.setState({ isAirplaneMode: false });

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
  expect(download.countRequestsFromStart()).toBe(1);
});

test('resumes after a restart', async () => {
  const download = await startDownload(leaveUnanswered);
  download.server.respond = sendRange;
  await createDownloader(await download.app.restartApp());

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
  expect(download.countRequestsFromStart()).toBe(1);
});

test('stays paused after a restart', async () => {
  const download = await startDownload(leaveUnanswered);
  await download.downloads.pauseDownload(KEY);
  const downloads = await createDownloader(await download.app.restartApp());

  expect(downloads.getDownload(KEY)).toMatchObject({
    status: { name: 'paused' },
    receivedBytes: download.server.ranges[1].start,
  });
});

test('stores a pause before publishing it', async () => {
  const { app, downloads } = await startDownload(leaveUnanswered);
  let rowsAtPublication;
  downloads.store.subscribe(() => {
    if (downloads.getDownload(KEY).status.name === 'paused') {
      rowsAtPublication ??= readDownloads(app.services.storage.database.orm);
    }
  });
  await downloads.pauseDownload(KEY);

  expect(await rowsAtPublication).toMatchObject([
    { status: { name: 'paused' } },
  ]);
});

test('cancelling deletes the part file', async () => {
  const download = await startDownload(leaveUnanswered);
  await download.downloads.cancelDownload(KEY);

  expect([...download.app.disk.fileContents.keys()]).toEqual([]);
});

test('completes when the server ignores Range', async () => {
  const download = await startDownload((_range, response) =>
    response.end(CONTENT),
  );

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
});

test('keeps its bytes while a captive portal answers', async () => {
  const download = await startDownload((_range, response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/html' })
      .end('<html>Sign in</html>'),
  );
  await download.waitForStatus('waitingForNetwork');
  download.server.respond = sendRange;
  await download.app.clock.advanceTime(1000);

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
  expect(download.countRequestsFromStart()).toBe(1);
});

test.each([
  [
    'fileChanged',
    (range, response) => sendRange(range, response, CONTENT.subarray(1)),
  ],
  [
    'checksumMismatch',
    (range, response) =>
      sendRange(range, response, Buffer.alloc(CONTENT.length)),
  ],
])('reports %s and installs nothing', async (expectedFailure, respond) => {
  const download = await startDownload(respond);

  expect((await download.waitForStatus('failed')).status.failure).toBe(
    expectedFailure,
  );
  expect([...download.app.disk.fileContents.keys()]).toEqual([]);
});

test('keeps its bytes while the file is unavailable', async () => {
  const download = await startDownload((_range, response) =>
    response.writeHead(404).end(),
  );
  expect((await download.waitForStatus('failed')).status.failure).toBe(
    'unavailable',
  );

  download.server.respond = sendRange;
  await download.downloads.startDownload(JOB);

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
  expect(download.countRequestsFromStart()).toBe(1);
});

test('retries a server error from a host that ignores Range', async () => {
  const download = await startDownload(({ start }, response) =>
    start === undefined ? response.writeHead(503).end() : response.end(CONTENT),
  );
  await download.waitForStatus('waitingForNetwork');
  download.server.respond = (_range, response) => response.end(CONTENT);
  await download.app.clock.advanceTime(1000);

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
});

test('keeps its bytes when the disk fills', async () => {
  let sendHeldResponse;
  const download = await startDownload((range, response) => {
    sendHeldResponse = () => sendRange(range, response);
  });
  download.app.phone.setState({ freeBytes: 0 });
  sendHeldResponse();
  expect((await download.waitForStatus('failed')).status.failure).toBe(
    'diskFull',
  );

  download.app.phone.setState({ freeBytes: 1e9 });
  download.server.respond = sendRange;
  await download.downloads.startDownload(JOB);

  expect(await download.waitForInstalledHash()).toBe(JOB.sha256);
  expect(download.countRequestsFromStart()).toBe(1);
});
