import { z } from 'zod';

/** A screen that a notification or a service asks the app to show. */
export const destinationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['alert', 'incomingSos']), id: z.string() }),
  z.object({ kind: z.enum(['nearbySos', 'sosStatus', 'voiceQuestion']) }),
]);

export type Destination = z.infer<typeof destinationSchema>;
