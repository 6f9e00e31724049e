import { Router, urlencoded } from 'express';
import { containsPosition } from '../../../src/models/mapRegion';
import { SAMPLE_ELEMENTS } from './sampleElements';

/** Answers any query with the sample elements inside its `[bbox:...]` setting. */
export function createOverpassService(): Router {
  return Router().post(
    '/api/interpreter',
    urlencoded(),
    (request, response) => {
      const bounds = /\[bbox:([^\]]+)\]/.exec(request.body?.data)?.[1];
      if (!bounds) {
        response
          .status(400)
          .send('<p><strong>Error</strong>: no bbox setting</p>');
        return;
      }
      const [south = 0, west = 0, north = 0, east = 0] = bounds
        .split(',')
        .map(Number);
      const elements = SAMPLE_ELEMENTS.flatMap(
        ([type, lat, lon, tags], index) => {
          const position = { lat, lon };
          const geometry = type === 'node' ? position : { center: position };
          return containsPosition([west, south, east, north], position)
            ? [{ type, id: index + 1, ...geometry, tags }]
            : [];
        },
      );
      response.json({ version: 0.6, elements });
    },
  );
}
