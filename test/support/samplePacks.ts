import { buildPacks } from '../../tools/packs/buildPacks';
import { parseGuide } from '../../tools/packs/parseGuide';

export const SAMPLE_GUIDE = `---
title: Tying a knot
authority: Knot Society
sourceUrl: https://knots.example/bowline
verifiedAt: 2027-01-08
---

## Tie it {#steps}

<!-- search: bowline; nudo rápido -->

1. **Make a loop.** Keep it small.
`;

/** A catalog with one pack, `knots`, whose guide `bowline` is titled with `version`. */
export function buildSamplePack(version) {
  const manifest = {
    title: 'Knots',
    topic: 'knots',
    authority: 'Knot Society',
    description: 'Knots.',
    version,
  };
  const guideFile = parseGuide(
    'bowline.md',
    SAMPLE_GUIDE.replace('Tying a knot', `Knot ${version}`),
    'knots',
  );
  return buildPacks([{ id: 'knots', manifest, guideFiles: [guideFile] }]);
}
