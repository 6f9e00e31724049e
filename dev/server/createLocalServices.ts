import express, { type Express } from 'express';

/** Stands in for every remote host; each is mounted under its host name. */
export function createLocalServices(): Express {
  const app = express();
  app.use('/packs.holdfast.test', express.static('dist/packs'));
  app.use((_request, response) => response.sendStatus(404));
  return app;
}
