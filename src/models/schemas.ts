import { z } from 'zod';

export const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'Expected an https:// URL',
});

export const webUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'Expected an http:// or https:// URL',
});

export const slugSchema = z
  .string()
  .max(64)
  .regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    'Expected lowercase letters, digits and hyphens',
  );

export const sha256Schema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Expected 64 lowercase hex digits');

export const countryCodeSchema = z
  .string()
  .regex(/^[A-Z]{2}$/, 'Expected an ISO 3166-1 alpha-2 code');
