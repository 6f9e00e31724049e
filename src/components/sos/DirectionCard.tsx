import { View } from 'react-native';
import { useLiveFix } from '../../hooks/useLiveFix';
import { t } from '../../i18n';
import { formatCompassPoint, formatDistance } from '../../i18n/formatGeography';
import { formatStalePosition } from '../../i18n/formatSos';
import { getBearingDegrees, getDistanceMeters } from '../../models/geometry';
import type { Coordinates, LocationFix } from '../../models/location';
import {
  getSosCoordinates,
  selectOrigin,
  type IncomingSos,
} from '../../models/sos';
import { useSetting } from '../../stores/settingsStore';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { PermissionNotice } from '../common/PermissionNotice';
import { BearingDial } from './BearingDial';
import { useTrueHeading } from './useTrueHeading';

interface DirectionProps {
  fix: LocationFix;
  target: Coordinates;
  targetAccuracyMeters: number;
  staleWarning: string | null;
}

function Direction({
  fix,
  target,
  targetAccuracyMeters,
  staleWarning,
}: DirectionProps) {
  const units = useSetting('units');
  const headingDegrees = useTrueHeading(fix);
  const distanceMeters = getDistanceMeters(fix, target);
  const bearingDegrees = getBearingDegrees(fix, target);
  // Within the error of either fix, the bearing is noise.
  const hasBearing =
    distanceMeters > Math.max(fix.accuracyMeters, targetAccuracyMeters);
  return (
    <Card>
      {hasBearing && (
        <BearingDial
          bearingDegrees={bearingDegrees}
          headingDegrees={headingDegrees ?? 0}
        />
      )}
      <View accessible>
        <AppText variant="title" align="center">
          {t('sos.incoming.distanceAway', {
            distance: formatDistance(distanceMeters, units),
          })}
        </AppText>
        <AppText variant="cardTitle" align="center">
          {hasBearing
            ? t('sos.incoming.bearing', {
                direction: formatCompassPoint(bearingDegrees),
                degrees: Math.round(bearingDegrees) % 360,
              })
            : t('sos.incoming.veryClose')}
        </AppText>
        {staleWarning && (
          <AppText variant="cardTitle" tone="warning" align="center">
            {staleWarning}
          </AppText>
        )}
        {hasBearing && (
          <AppText variant="secondary" color="mutedText" align="center">
            {t(
              headingDegrees === null
                ? 'sos.incoming.noCompassHint'
                : 'sos.incoming.compassHint',
            )}
          </AppText>
        )}
      </View>
    </Card>
  );
}

/** Live distance and bearing to the sender, or the reason why there is none. */
export function DirectionCard({ sos, now }: { sos: IncomingSos; now: number }) {
  const fix = selectOrigin(useLiveFix(), now);
  const target = getSosCoordinates(sos);
  if (!target) {
    return (
      <Notice
        icon="location-off"
        title={t('sos.locationUnknown')}
        message={t('sos.incoming.locationUnknownMessage')}
      />
    );
  }
  if (!fix) {
    return (
      <>
        <Notice
          tone="neutral"
          icon="location-searching"
          title={t('sos.incoming.ownLocationUnknown')}
          message={t('sos.incoming.ownLocationUnknownMessage')}
        />
        <PermissionNotice name="location" />
      </>
    );
  }
  return (
    <Direction
      fix={fix}
      target={target}
      targetAccuracyMeters={sos.accuracyMeters ?? 0}
      staleWarning={formatStalePosition(sos, now)}
    />
  );
}
