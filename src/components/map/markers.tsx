import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps } from '../../device/mapView';
import { t } from '../../i18n';
import { formatCoordinates } from '../../i18n/formatGeography';
import { formatResourceSummary } from '../../i18n/formatResource';
import type { Coordinates } from '../../models/location';
import type { ResourcePin } from '../../models/resource';
import { createStyles, LIGHT_THEME, RADIUS } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CATEGORY_STYLES } from './categoryStyles';

/** What both map views draw, centered on `position`. */
export interface MapMarker {
  key: string;
  position: Coordinates;
  label: string;
  symbol: ReactElement;
  onPress?(): void;
}

function UserSymbol() {
  const styles = useStyles();
  return (
    <View style={styles.userHalo}>
      <View style={styles.userDot} />
    </View>
  );
}

function SosSymbol() {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.large, styles.sos]}>
      <AppText variant="label" color="white" allowFontScaling={false}>
        {t('map.sos')}
      </AppText>
    </View>
  );
}

function ResourceSymbol({
  pin,
  isSelected,
}: {
  pin: ResourcePin;
  isSelected: boolean;
}) {
  const styles = useStyles();
  if (!pin.resource) {
    return (
      <View style={[styles.disc, styles.cluster]}>
        <AppText variant="label" color="brandDeep" allowFontScaling={false}>
          {pin.resourceCount}
        </AppText>
      </View>
    );
  }
  const { icon, tone } = CATEGORY_STYLES[pin.resource.category];
  // Tiles are light in both themes, so pins always take the light theme's strong colors.
  const backgroundColor = LIGHT_THEME.tones[tone].text;
  return (
    <View
      style={[styles.disc, isSelected && styles.large, { backgroundColor }]}
    >
      <Icon name={icon} size={isSelected ? 28 : 18} color="white" />
    </View>
  );
}

/** In drawing order: SOS pins come last, so that nothing covers them. */
export function listMarkers({
  userPosition,
  pins = [],
  sosPins = [],
  selectedPinId,
  onPressPin,
  onPressSosPin,
}: MapMarkerProps): MapMarker[] {
  const resourceMarkers = pins.map(pin => ({
    key: pin.id,
    position: pin,
    label: pin.resource
      ? `${pin.resource.name}, ${formatResourceSummary(pin.resource)}`
      : t('map.cluster', {
          count: pin.resourceCount,
          coordinates: formatCoordinates(pin),
        }),
    symbol: <ResourceSymbol pin={pin} isSelected={pin.id === selectedPinId} />,
    onPress: () => onPressPin?.(pin),
  }));
  const userMarkers = userPosition
    ? [
        {
          key: 'user',
          position: userPosition,
          label: t('map.userPosition'),
          symbol: <UserSymbol />,
        },
      ]
    : [];
  const sosMarkers = sosPins.map(pin => ({
    key: `sos/${pin.id}`,
    position: pin,
    label: pin.label,
    symbol: <SosSymbol />,
    onPress: () => onPressSosPin?.(pin),
  }));
  return [...userMarkers, ...resourceMarkers, ...sosMarkers];
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.white,
  },
  large: { minWidth: 48, height: 48, borderWidth: 3 },
  cluster: {
    paddingHorizontal: 4,
    borderColor: colors.brandDeep,
    backgroundColor: colors.white,
  },
  sos: { backgroundColor: colors.sos },
  userHalo: {
    padding: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.brand}33`,
  },
  userDot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.brand,
  },
}));
