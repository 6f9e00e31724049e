import { z } from 'zod';
import { createPolygons } from '../areas/shapes';
import { defineListSchema, textSchema } from './fields';

const ringsSchema = z.array(z.array(z.array(z.number()).min(2)).min(4)).min(1);

/** A missing or invalid geometry becomes undefined, so the alert is kept without a shape. */
export const polygonsSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(ringsSchema).min(1),
    }),
  ])
  .transform(createPolygons)
  .optional()
  .catch(undefined);

export const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()),
  numberMatched: z.coerce.number().optional(),
  links: defineListSchema(z.object({ rel: textSchema, href: textSchema })),
});
