import { Router } from 'express';
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

const ARCHIVE_PATH = 'dev/server/maps/baltimore-tiles.zip';
const GRAY_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVQI12O4CQAA2wDazlulOgAAAABJRU5ErkJggg==',
  'base64',
);

/** Serves the sample tiles, and plain gray for the rest of the world. */
export function createTileService(): Router {
  const tiles = unzipSync(readFileSync(ARCHIVE_PATH));
  return Router().get('/:z/:x/:y.png', (request, response) => {
    const { z, x, y } = request.params;
    response.type('png').send(tiles[`${z}/${x}/${y}.png`] ?? GRAY_PIXEL_PNG);
  });
}
