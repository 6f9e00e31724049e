/** The first match wins, so specific hazards precede general ones. English, French, Spanish and Portuguese. */
const GUIDE_PATTERNS: [guideId: string, pattern: RegExp][] = [
  ['tsunami', /tsunami/],
  ['tornado', /tornad/],
  [
    'hurricane',
    /hurricane|typhoon|c[iy]cl[oó]n|tropical|storm surge|ouragan|hurac[aá]n|extreme wind/,
  ],
  ['earthquake', /quake|s[eé]isme|sismo|terremoto/],
  ['volcano', /volc[aá]n|ashfall/],
  ['avalanche', /avalanch/],
  ['landslide', /landslide|mudslide|debris flow|desliza/],
  ['home-fire', /(structure|house|building) fire/],
  ['wildfire', /fire|red flag|smoke|inc[eê]ndi/],
  ['radiation', /nuclear|radiolog/],
  ['chemical-release', /hazardous materials|hazmat|chemical/],
  ['evacuation', /evacua/],
  ['shelter-in-place', /shelter in place/],
  ['water-disinfection', /boil water/],
  ['winter-storm', /winter|snow|blizzard|\bic(e|ing)\b|freezing|neige|nevada/],
  [
    'hypothermia',
    /cold|chill|freeze|frost|low.temperature|fr[ií]o|geada|helada/,
  ],
  ['extreme-heat', /\bheat|high.temperature|calor|chaleur|canicule/],
  ['lightning', /thunder|lightning|orage|tormenta|tempestade/],
  [
    'flood',
    /flood|\brain|coastal.?event|hydrologic|in[ou]nda|lluvia|chuva|pluie/,
  ],
  ['power-outage', /power outage|\bwinds?\b|vendaval|vi?ento/],
];

/** Returns the id of the guide for the hazard that `eventName` describes. */
export function findGuideId(eventName: string): string | null {
  const lowercaseName = eventName.toLowerCase().replace(/\s+/g, ' ');
  return (
    GUIDE_PATTERNS.find(([, pattern]) => pattern.test(lowercaseName))?.[0] ??
    null
  );
}
