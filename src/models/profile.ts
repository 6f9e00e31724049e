import { z } from 'zod';
import { parsePhoneNumbers, type PhoneNumber } from './phoneNumber';
import { normalizeNote } from './sos';

export const BLOOD_TYPES = [
  'A+',
  'A-',
  'B+',
  'B-',
  'AB+',
  'AB-',
  'O+',
  'O-',
] as const;
export const PROFILE_TEXT_FIELDS = [
  'allergies',
  'medications',
  'contactText',
] as const;
export const PROFILE_FIELDS = ['bloodType', ...PROFILE_TEXT_FIELDS] as const;
export const MAX_PROFILE_TEXT_LENGTH = 500;

export type BloodType = (typeof BLOOD_TYPES)[number];
export type ProfileField = (typeof PROFILE_FIELDS)[number];

/** Keeps line breaks. Removes blank lines, control characters and bidirectional overrides. */
export function normalizeProfileText(text: string): string {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map(normalizeNote)
    .filter(Boolean)
    .join('\n');
}

const profileTextSchema = z
  .string()
  .overwrite(normalizeProfileText)
  .max(MAX_PROFILE_TEXT_LENGTH);

/** An empty field means "not recorded", which is different from "none". */
export const profileSchema = z.object({
  bloodType: z.enum(BLOOD_TYPES).nullable(),
  allergies: profileTextSchema,
  medications: profileTextSchema,
  contactText: profileTextSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = {
  bloodType: null,
  allergies: '',
  medications: '',
  contactText: '',
};

export function hasProfileContent(profile: Profile): boolean {
  return PROFILE_FIELDS.some(field => profile[field]);
}

export function findContactNumbers({ contactText }: Profile): PhoneNumber[] {
  const digitGroups = contactText.match(
    /\(?\+?\d[\d ()./\u2010-\u2015-]{5,}\d/g,
  );
  return parsePhoneNumbers(digitGroups?.join(';'));
}
