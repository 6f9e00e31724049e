import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ALERT_FORMATS } from './readAlertFile';

const FORMATS = [...ALERT_FORMATS, 'overpass'] as const;
const USAGE = `Usage: npm run -s feed -- <${FORMATS.join('|')}> FILE [--now ISO] [--at LAT,LON]`;

const argumentsSchema = z.strictObject({
  positionals: z.tuple(
    [z.enum(FORMATS), z.string()],
    'Expected a format and a file',
  ),
  now: z
    .union(
      [
        z.iso.datetime({ offset: true }),
        z.iso.datetime({ offset: true, precision: -1 }),
        z.iso.date(),
      ],
      'Expected an ISO 8601 time with a zone, such as 2026-05-14T16:35:00Z',
    )
    .transform(Date.parse)
    .default(Date.now),
  at: z
    .string()
    .regex(
      /^\s*[+-]?[\d.]+\s*,\s*[+-]?[\d.]+\s*$/,
      'Expected LAT,LON in decimal degrees',
    )
    .transform(text => {
      const [lat = NaN, lon = NaN] = text.split(',').map(Number);
      return { lat, lon };
    })
    .pipe(
      z.object({
        lat: z.number().min(-90).max(90),
        lon: z.number().min(-180).max(180),
      }),
    )
    .optional(),
});

/** Prints the usage and exits with status 2 if the arguments are invalid. */
export function parseArguments(): z.infer<typeof argumentsSchema> {
  // Strict mode would reject a negative latitude as an option; the schema validates instead.
  const { values, positionals } = parseArgs({
    strict: false,
    options: { now: { type: 'string' }, at: { type: 'string' } },
  });
  const result = argumentsSchema.safeParse({ ...values, positionals });
  if (!result.success) {
    console.error(`${z.prettifyError(result.error)}\n${USAGE}`);
    process.exit(2);
  }
  return result.data;
}
