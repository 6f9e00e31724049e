import { z } from 'zod';
import { countryCodeSchema } from './schemas';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

/** Every field has a default, so settings stored by an earlier release still parse. */
export const settingsSchema = z.object({
  analytics: z.boolean().default(false),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
  regionOverride: countryCodeSchema.nullable().default(null),
  lastCountry: countryCodeSchema.nullable().default(null),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  isLowBatteryMode: z.boolean().default(false),
  isBackgroundRelayEnabled: z.boolean().default(true),
  isOnboarded: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UnitSystem = Settings['units'];
