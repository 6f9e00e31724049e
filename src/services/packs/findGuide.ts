import type { BundledContent } from '../../device/bundledContent';
import type { Guide } from '../../models/guide';
import type { Dependencies } from '../app/services';
import { parseCatalog } from './catalog';

function findBundledGuide(
  { catalogJson, packFiles }: BundledContent,
  guideId: string,
): Guide | null {
  const entry = parseCatalog(catalogJson).find(({ guides }) =>
    guides.some(({ id }) => id === guideId),
  );
  const packJson = entry && packFiles[entry.file];
  // `npm run packs` validated the bundled files.
  const guides: Guide[] = packJson ? JSON.parse(packJson).guides : [];
  return guides.find(({ id }) => id === guideId) ?? null;
}

/** Prefers the installed guide to the bundled one. `packs` is absent while storage is closed. */
export async function findGuide(
  {
    device,
    scope,
    packs,
  }: Dependencies<'device' | 'scope'> & Partial<Dependencies<'packs'>>,
  guideId: string,
): Promise<Guide | null> {
  const installedGuide = await packs
    ?.getGuide(guideId)
    .catch(error => scope.reportError(error));
  return installedGuide ?? findBundledGuide(device.bundledContent, guideId);
}
