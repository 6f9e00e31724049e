import { z } from 'zod';
import { httpsUrlSchema } from './schemas';

export const buildConfigSchema = z.strictObject({
  /** Sent in the User-Agent header, as alert and map providers ask. */
  contact: z
    .string()
    .regex(/^[ -~]+$/, 'Expected printable ASCII')
    .optional(),
  packCatalogUrl: httpsUrlSchema.optional(),
});

export type BuildConfig = z.infer<typeof buildConfigSchema>;
