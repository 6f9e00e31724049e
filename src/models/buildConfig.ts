import { z } from 'zod';
import { modelsConfigSchema } from './languageModel';
import { httpsUrlSchema } from './schemas';

export const buildConfigSchema = z.strictObject({
  /** Sent in the User-Agent header, as alert and map providers ask. */
  contact: z
    .string()
    .regex(/^[ -~]+$/, 'Expected printable ASCII')
    .optional(),
  packCatalogUrl: httpsUrlSchema.optional(),
  models: modelsConfigSchema.optional(),
  tiles: z
    .strictObject({
      url: httpsUrlSchema.refine(
        url =>
          url
            .match(/\{\w*\}/g)
            ?.sort()
            .join('') === '{x}{y}{z}',
        'Expected the placeholders {z}, {x} and {y}, and no others',
      ),
      attribution: z.string().min(1),
    })
    .optional(),
  overpassUrl: httpsUrlSchema.optional(),
  googleMapsApiKey: z.string().min(1).optional(),
});

export type BuildConfig = z.infer<typeof buildConfigSchema>;
