import { z } from 'zod';
import { countryCodeSchema, slugSchema, webUrlSchema } from './schemas';

export const AGE_GROUPS = ['infant', 'child', 'adult'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

const labelSchema = z.string().trim().min(1).max(200);
const agesSchema = z.array(z.enum(AGE_GROUPS)).min(1).optional();
const searchTermsSchema = z.array(labelSchema).max(300).default([]);

export const sectionSchema = z.object({
  id: slugSchema,
  heading: labelSchema,
  /** Markdown: paragraphs, flat lists, bold and `guide:` links. */
  body: z.string().min(1).max(8000),
  /** Absent when the guide's `ages` apply. */
  ages: agesSchema,
  searchTerms: searchTermsSchema,
});

export const guideSchema = z.object({
  id: slugSchema,
  packId: slugSchema,
  title: labelSchema,
  authority: labelSchema,
  sourceUrl: webUrlSchema,
  otherSources: z
    .array(z.object({ authority: labelSchema, url: webUrlSchema }))
    .default([]),
  verifiedAt: z.iso.date(),
  medical: z.boolean().default(false),
  lifeThreatening: z.boolean().default(false),
  /** Absent when the guide applies to every age. */
  ages: agesSchema,
  country: countryCodeSchema.optional(),
  searchTerms: searchTermsSchema,
  sections: z.array(sectionSchema).min(1).max(40),
});

export type Section = z.infer<typeof sectionSchema>;
export type Guide = z.infer<typeof guideSchema>;

export interface GuideReference {
  guideId: string;
  sectionId?: string;
}

/** Parses `guide:<guide-id>` or `guide:<guide-id>#<section-id>`. */
export function parseGuideLink(href: string): GuideReference | null {
  const [, guideId, sectionId] =
    /^guide:([a-z0-9-]+)(?:#([a-z0-9-]+))?$/.exec(href) ?? [];
  return guideId ? { guideId, sectionId } : null;
}
