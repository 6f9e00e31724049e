import { useStatusAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import type { ModelState } from '../../models/languageModel';
import type { MapRegion } from '../../models/mapRegion';
import type { PackState } from '../../models/pack';
import { useLanguageModelStore } from '../../stores/languageModelStore';
import { useRegionStore } from '../../stores/mapStore';
import { usePackStore } from '../../stores/packStore';

interface DownloadStatusProps {
  name: string;
  state: PackState | ModelState | MapRegion['state'];
}

function DownloadStatus({ name, state }: DownloadStatusProps) {
  useStatusAnnouncement(t(`announcements.download.${state}`, { name }));
  return null;
}

/** Announces each state change of a pack, model or region, but not its percentage. */
export function DownloadAnnouncer() {
  const packs = usePackStore(state => (state.isLoaded ? state.packs : null));
  const models = useLanguageModelStore(state => state.models);
  const regions = useRegionStore(state => state.regions);
  return (
    <>
      {packs?.map(({ id, title, state }) => (
        <DownloadStatus key={id} name={title} state={state} />
      ))}
      {models.map(({ role, state }) => (
        <DownloadStatus
          key={role}
          name={t(`languageModels.roles.${role}.title`)}
          state={state}
        />
      ))}
      {regions.map(({ id, name, state }) => (
        <DownloadStatus key={id} name={name} state={state} />
      ))}
    </>
  );
}
