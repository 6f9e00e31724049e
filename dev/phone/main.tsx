import { createBrowserDisk } from './createBrowserDisk';

const phoneId = window.name;
// First, so that the worker compiles SQLite while this thread loads the app.
const disk = createBrowserDisk(phoneId);
const [{ startApp }, models] = await Promise.all([
  import('./startApp'),
  fetch('/services/models.holdfast.test/config.json').then(response =>
    response.json(),
  ),
]);
startApp(phoneId, disk, models);
