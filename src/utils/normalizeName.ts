import { deburr } from 'es-toolkit';

/** Removes differences of case, accents, punctuation and spacing. */
export function normalizeName(name: string): string {
  return deburr(name.normalize('NFKC'))
    .toLowerCase()
    .replace(/['‘’`.]/g, '')
    .replace(/[\s,"“”()/&\u2010-\u2015-]+/g, ' ')
    .trim();
}
