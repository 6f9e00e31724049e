import { createHash } from 'node:crypto';

/** Restarts the app with a 2 kB downloadable model in its build configuration. */
export async function configureModel(phone) {
  const body = Buffer.alloc(2000);
  const instruct = {
    name: 'Sample',
    url: 'https://models.holdfast.test/sample.gguf',
    sizeBytes: body.length,
    sha256: createHash('sha256').update(body).digest('hex'),
  };
  await phone.page.route('**/models.holdfast.test/config.json', route =>
    route.fulfill({ json: { instruct } }),
  );
  await phone.page.route('**/sample.gguf', route => route.fulfill({ body }));
  await phone.restartApp();
}
