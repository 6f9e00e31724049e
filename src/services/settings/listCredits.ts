import { compact, uniq } from 'es-toolkit';
import { t } from '../../i18n';
import type { BuildConfig } from '../../models/buildConfig';
import { CAP_FEEDS } from '../alerts/sources/capFeeds';

const CREDIT_IDS = [
  'openStreetMap',
  'countryShapes',
  'countyShapes',
  'magneticModel',
  'wordList',
  'icons',
  'nws',
  'eccc',
  'gdacs',
  'meteoAlarm',
] as const;

export interface Credit {
  title: string;
  description: string;
}

export function listCredits({ tiles, models }: BuildConfig): Credit[] {
  const modelNames = compact([models?.embedder?.name, models?.instruct?.name]);
  const providerNames = uniq(CAP_FEEDS.map(([, , name]) => name));
  return compact([
    tiles && { title: t('about.tileCredit'), description: tiles.attribution },
    modelNames.length > 0 && {
      title: t('about.modelCredit'),
      description: modelNames.join(', '),
    },
    ...CREDIT_IDS.map(id => ({
      title: t(`about.credits.${id}.title`),
      description: t(`about.credits.${id}.description`),
    })),
    {
      title: t('about.otherProviders'),
      description: t('about.otherProviderNames', {
        names: providerNames.join('; '),
      }),
    },
  ]);
}
