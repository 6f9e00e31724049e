import { stemmer } from 'stemmer';

const STOP_WORDS = new Set(
  `a about an and are as at be been but by can do does for from get has have he her him his how i if in is it
  me my of on or our she should so some someone that the their them they this to was we what when where
  which who why will with you your`.split(/\s+/),
);

export function extractTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/n['’]t\b/g, ' not');
  const words = normalizedText.match(/[a-z0-9]{2,}/g) ?? [];
  return words.filter(word => !STOP_WORDS.has(word)).map(stemmer);
}
