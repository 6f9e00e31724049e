import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { t } from '../../i18n';
import type { Coordinates } from '../../models/location';
import type { Resource } from '../../models/resource';
import { flatMapIncrementally, type IncrementalTask } from './incrementalTask';
import { mergeDuplicates } from './mergeDuplicates';
import { findResourceKind, normalizeKeyword } from './osmTags';
import { OverpassError } from './OverpassError';
import { readResourceDetails } from './readResourceDetails';

export const MAX_RESPONSE_BYTES = 30_000_000;

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
const elementSchema = coordinatesSchema.partial().extend({
  type: z.string().transform(normalizeKeyword),
  id: z.number(),
  center: coordinatesSchema.optional(),
  nodes: z.array(z.number()).optional(),
  tags: z
    .record(z.string(), z.string().optional().catch(undefined))
    .default({}),
});
const responseSchema = z.object({
  elements: z.array(z.unknown()),
  remark: z.string().nullish(),
});

type OsmElement = z.infer<typeof elementSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const serverMessage = /Error<\/strong>:([^<]*)/.exec(text)?.[1]?.trim();
    throw new OverpassError(
      'invalidResponse',
      text.startsWith('<')
        ? `Overpass returned HTML or XML, expected JSON: ${serverMessage ?? 'no error message'}`
        : `Overpass response is not valid JSON: ${String(error)}`,
    );
  }
}

function* parseElements(text: string): IncrementalTask<OsmElement[]> {
  const response = responseSchema.safeParse(parseJson(text.trim())).data;
  if (!response) {
    throw new OverpassError(
      'invalidResponse',
      'Overpass response has no "elements" array',
    );
  }
  // A timeout arrives as HTTP 200 with a remark, and no or only some elements.
  if (response.remark && /error|timed out/i.test(response.remark)) {
    throw new OverpassError(
      'queryFailed',
      `Overpass query failed: ${response.remark}`,
    );
  }
  const elements = yield* flatMapIncrementally(response.elements, element =>
    compact([elementSchema.safeParse(element).data]),
  );
  if (elements.length === 0 && response.elements.length > 0) {
    throw new OverpassError(
      'invalidResponse',
      'Overpass response has no valid node, way or relation',
    );
  }
  return elements;
}

function getOwnPosition({
  lat,
  lon,
  center,
}: OsmElement): Coordinates | undefined {
  return lat === undefined || lon === undefined ? center : { lat, lon };
}

/** The center of the bounding box of a way's nodes, as `out center` computes it. */
function computeWayCenter(
  way: OsmElement,
  nodePositions: Map<number, Coordinates | undefined>,
): Coordinates | undefined {
  const points = (way.nodes ?? []).flatMap(id => nodePositions.get(id) ?? []);
  const getMidpoint = (axis: keyof Coordinates) => {
    const values = points.map(point => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  return points.length > 0
    ? { lat: getMidpoint('lat'), lon: getMidpoint('lon') }
    : undefined;
}

/** Throws OverpassError for a failed response, so that it never replaces stored resources. */
export function* parseOverpassResponse(
  text: string,
  source: Pick<Resource, 'regionId' | 'updatedAt'>,
): IncrementalTask<Resource[]> {
  const elements = yield* parseElements(text);
  const nodePositions = new Map(
    elements
      .filter(element => element.type === 'node')
      .map(node => [node.id, getOwnPosition(node)]),
  );
  const resources = yield* flatMapIncrementally(
    elements,
    (element): Resource[] => {
      const { type, id, tags } = element;
      const kind = findResourceKind(tags);
      const position =
        getOwnPosition(element) ?? computeWayCenter(element, nodePositions);
      return kind && position
        ? [
            {
              id: `${type}/${id}`,
              ...readResourceDetails(kind, tags),
              ...position,
              ...source,
            },
          ]
        : [];
    },
  );
  if (
    resources.length === 0 &&
    elements.some(({ tags }) => findResourceKind(tags))
  ) {
    throw new OverpassError(
      'invalidResponse',
      'Overpass elements have no coordinates; the query must end with "out center"',
    );
  }
  const mergedResources = yield* mergeDuplicates(
    uniqBy(resources, resource => resource.id),
  );
  return yield* flatMapIncrementally(mergedResources, resource => [
    {
      ...resource,
      name: resource.name || t(`resources.kinds.${resource.kind}`),
    },
  ]);
}
