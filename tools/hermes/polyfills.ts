// The standalone VM is Hermes 0.12. These exist in the newer Hermes that React Native ships.
import 'core-js/es/array/at';
import 'core-js/es/string/at';
import 'core-js/modules/es.promise.all-settled';
// Add a global below only if React Native or index.js installs it.
import 'core-js/modules/web.url';
import 'core-js/modules/web.url-search-params';
import {
  AbortController,
  AbortSignal,
} from 'abort-controller/dist/abort-controller';

declare const print: (...values: unknown[]) => void;

/** intl-pluralrules, which index.js installs, needs the Intl.NumberFormat that this VM omits. */
class EnglishPluralRules {
  select(count: number): string {
    return count === 1 ? 'one' : 'other';
  }
}

Object.assign(globalThis, {
  console: { log: print, warn: print, error: print },
  Intl: { PluralRules: EnglishPluralRules },
  AbortController,
  AbortSignal,
  performance: { now: Date.now },
});
