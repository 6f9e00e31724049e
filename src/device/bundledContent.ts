import type { EmergencyCards } from '../models/card';

/** Output of `npm run packs` that ships inside the app. */
export interface BundledContent {
  catalogJson: string;
  /** Pack file text by the catalog's `file` name. */
  packFiles: Record<string, string>;
  cards: EmergencyCards;
  /** Lowercase words, each between spaces, that spelling correction leaves alone. */
  englishWords: string;
}
