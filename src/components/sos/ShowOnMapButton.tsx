import { t } from '../../i18n';
import { getSosCoordinates, type IncomingSos } from '../../models/sos';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useSetting } from '../../stores/settingsStore';
import { Button } from '../common/Button';

/** Renders nothing without a position, or before storage and first run make the map available. */
export function ShowOnMapButton({ sos }: { sos: IncomingSos }) {
  const openTab = useOpenTab();
  const isOnboarded = useSetting('isOnboarded');
  const focus = getSosCoordinates(sos);
  if (!focus || !isOnboarded) {
    return null;
  }
  return (
    <Button
      icon="map"
      label={t('sos.incoming.showOnMap')}
      onPress={() => openTab('Map', { focus })}
    />
  );
}
