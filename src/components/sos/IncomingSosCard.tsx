import { StyleSheet } from 'react-native';
import { useLiveFix } from '../../hooks/useLiveFix';
import { t } from '../../i18n';
import {
  formatSosLocation,
  formatSosSummary,
  formatStalePosition,
  formatTimeAndAge,
} from '../../i18n/formatSos';
import { selectOrigin, type IncomingSos } from '../../models/sos';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSetting } from '../../stores/settingsStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { IncomingSosBadges } from './IncomingSosBadges';
import { getIncomingState, INCOMING_TONES } from './sosAppearance';

export function IncomingSosCard({
  sos,
  now,
}: {
  sos: IncomingSos;
  now: number;
}) {
  const navigation = useAppNavigation();
  const fix = selectOrigin(useLiveFix(), now);
  const units = useSetting('units');
  const sosState = getIncomingState(sos);
  const heading = t(`sos.incoming.headings.${sosState}`);
  const isActive = sosState === 'active';
  const staleWarning = formatStalePosition(sos, now);
  const summary = isActive
    ? [heading, formatSosSummary(sos, fix, units, now)]
    : [
        !sos.isVerified && t('sos.incoming.unverified'),
        t(`sos.types.${sos.type}`),
        heading,
      ];
  const time = formatTimeAndAge(sos.sentAt, now);
  return (
    <Touchable
      label={[...summary, sos.note, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('IncomingSos', { id: sos.id })}
    >
      <Card stripe={INCOMING_TONES[sosState]} style={styles.card}>
        <IncomingSosBadges sos={sos} />
        <AppText variant="section">
          {isActive ? formatSosLocation(sos, fix, units) : heading}
        </AppText>
        {isActive && staleWarning && (
          <AppText variant="label" tone="warning">
            {staleWarning}
          </AppText>
        )}
        {sos.note ? <AppText>{sos.note}</AppText> : null}
        <AppText variant="secondary" color="mutedText">
          {time}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
