import { compact, uniq } from 'es-toolkit';
import type { Device } from '../../device';
import { t } from '../../i18n';
import type { about } from '../../i18n/en/about';
import type { ProviderDescription } from '../../models/alertProvider';
import { getMapVendor } from '../../models/mapVendor';
import { listSourcesForCountry } from '../alerts/sources';
import { DEFAULT_OVERPASS_URL } from '../resources/fetchResources';

/** One way in which data leaves the phone. */
export interface Disclosure {
  title: string;
  content: string;
  recipient: string;
  trigger: string;
  /** Every host that the app requests for this purpose. */
  hosts: string[];
}

type DisclosureId = keyof typeof about.disclosures;

function createDisclosure(id: DisclosureId): Disclosure {
  return {
    title: t(`about.disclosures.${id}.title`),
    content: t(`about.disclosures.${id}.content`),
    recipient: t(`about.disclosures.${id}.recipient`),
    trigger: t(`about.disclosures.${id}.trigger`),
    hosts: [],
  };
}

/** Null when the build configures none of `urls`. */
function createServerDisclosure(
  id: DisclosureId,
  urls: (string | undefined)[],
): Disclosure | null {
  const hosts = uniq(compact(urls).map(url => new URL(url).host));
  return hosts.length > 0 ? { ...createDisclosure(id), hosts } : null;
}

function createAlertDisclosure(provider: ProviderDescription): Disclosure {
  return {
    title: t('about.alerts.title', { provider: provider.name }),
    content: t(`about.alerts.content.${provider.disclosure}`),
    recipient: provider.name,
    trigger: t('about.alerts.trigger'),
    hosts: [provider.host],
  };
}

/** Everything that this build sends while the phone is in `countryCode`. */
export function listDisclosures(
  { config, system }: Pick<Device, 'config' | 'system'>,
  countryCode: string | null,
): Disclosure[] {
  const { packCatalogUrl, models, tiles, overpassUrl } = config;
  const mapVendor = getMapVendor(system.platform, config);
  return compact([
    createDisclosure('sos'),
    createDisclosure('mesh'),
    createDisclosure('stick'),
    ...listSourcesForCountry(countryCode).map(({ provider }) =>
      createAlertDisclosure(provider),
    ),
    createServerDisclosure('tiles', [tiles?.url]),
    createServerDisclosure('resources', [overpassUrl ?? DEFAULT_OVERPASS_URL]),
    mapVendor && createDisclosure(mapVendor),
    createServerDisclosure('packs', [packCatalogUrl]),
    createServerDisclosure('models', [
      models?.embedder?.url,
      models?.instruct?.url,
    ]),
    createDisclosure('crashReports'),
    createDisclosure('otherApps'),
  ]);
}
