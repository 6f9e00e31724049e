import type { SosPin } from '../../device/mapView';
import { t } from '../../i18n';
import { getSosCoordinates } from '../../models/sos';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useActiveIncomingSos } from '../../stores/sosStore';

/** The map props that pin every active SOS that has a position. */
export function useSosPins() {
  const navigation = useAppNavigation();
  const sosPins = useActiveIncomingSos().flatMap((sos): SosPin[] => {
    const coordinates = getSosCoordinates(sos);
    const label = t(
      sos.isVerified ? 'sos.incoming.pin' : 'sos.incoming.unverifiedPin',
      { type: t(`sos.types.${sos.type}`) },
    );
    return coordinates ? [{ ...coordinates, id: sos.id, label }] : [];
  });
  return {
    sosPins,
    onPressSosPin: ({ id }: SosPin) =>
      navigation.navigate('IncomingSos', { id }),
  };
}
