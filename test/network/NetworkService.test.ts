import { startServer } from '../support/startServer';
import { startTestApp } from '../support/startTestApp';

async function startNetwork() {
  const servicesUrl = await startServer((_request, response) =>
    response.end('12345'),
  );
  return (await startTestApp({ servicesUrl })).core.network;
}

test('refuses a URL that is not HTTPS', async () => {
  const request = (await startNetwork()).sendRequest({
    url: 'http://files.example/',
    maxBytes: 5,
  });

  await expect(request).rejects.toMatchObject({ failure: 'insecureUrl' });
});

test('refuses a response over maxBytes', async () => {
  const request = (await startNetwork()).sendRequest({
    url: 'https://files.example/',
    maxBytes: 4,
  });

  await expect(request).rejects.toMatchObject({ failure: 'tooLarge' });
});

test('accepts a response of exactly maxBytes', async () => {
  const response = await (
    await startNetwork()
  ).sendRequest({ url: 'https://files.example/', maxBytes: 5 });

  expect(response.body).toHaveLength(5);
});
