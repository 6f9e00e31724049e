import { serveWorkbench } from '../../../dev/node/serveWorkbench';

export default async function startWorkbench() {
  const server = await serveWorkbench();
  process.env.WORKBENCH_URL = server.url;
  return server.close;
}
