import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  formatCompassPoint,
  formatCoordinates,
  formatDistance,
} from '../../i18n/formatGeography';
import { getBearingDegrees, getDistanceMeters } from '../../models/geometry';
import type { Coordinates } from '../../models/location';
import type { Resource } from '../../models/resource';
import type { UnitSystem } from '../../models/settings';
import { useCoreServices } from '../../stores/appStore';
import { useLocationStore } from '../../stores/locationStore';
import { useSetting } from '../../stores/settingsStore';
import { showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { StaleFixCaption } from './StaleFixCaption';

interface FactProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  value: string | undefined;
}

function Fact({ icon, label, value, children }: FactProps) {
  return value ? (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color="mutedText" />
      <View accessible style={styles.text}>
        <AppText variant="caption" color="mutedText">
          {label}
        </AppText>
        <AppText>{value}</AppText>
      </View>
      {children}
    </View>
  ) : null;
}

function formatDistanceAndBearing(
  from: Coordinates,
  to: Coordinates,
  units: UnitSystem,
): string {
  const bearingDegrees = getBearingDegrees(from, to);
  return t('resources.distanceAndBearing', {
    distance: formatDistance(getDistanceMeters(from, to), units),
    direction: formatCompassPoint(bearingDegrees),
    degrees: Math.round(bearingDegrees) % 360,
  });
}

function splitIntoLines(list: string | undefined): string | undefined {
  return list?.replace(/; */g, '\n');
}

export function ResourceFacts({ resource }: { resource: Resource }) {
  const { device } = useCoreServices();
  const fix = useLocationStore(state => state.fix);
  const units = useSetting('units');
  const coordinates = formatCoordinates(resource);
  const hours =
    resource.hours === '24/7'
      ? t('resources.alwaysOpen')
      : splitIntoLines(resource.hours);
  const copyCoordinates = () => {
    device.system.copyText(coordinates);
    showToast(t('resources.coordinatesCopied'));
  };
  return (
    <View style={styles.facts}>
      <Fact
        icon="explore"
        label={t('resources.distance')}
        value={
          fix
            ? formatDistanceAndBearing(fix, resource, units)
            : t('resources.positionUnknown')
        }
      />
      <StaleFixCaption />
      <Fact
        icon="schedule"
        label={t('resources.hours')}
        value={hours ?? t('resources.notListed')}
      />
      <Fact
        icon="call"
        label={t('resources.phone')}
        value={splitIntoLines(resource.phone)}
      />
      <Fact
        icon="signpost"
        label={t('resources.address')}
        value={resource.address}
      />
      <Fact icon="place" label={t('resources.coordinates')} value={coordinates}>
        <IconButton
          icon="content-copy"
          label={t('resources.copyCoordinates')}
          onPress={copyCoordinates}
        />
      </Fact>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACING.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
