import { t } from '../../i18n';
import type { OutgoingSos } from '../../models/sos';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PHASE_APPEARANCES } from './sosAppearance';
import { SosStatusHeader } from './SosStatusHeader';

/** Replaces Home's hold button while the user's SOS is active. */
export function ActiveSosCard({ sos }: { sos: OutgoingSos }) {
  const navigation = useAppNavigation();
  return (
    <Card stripe={PHASE_APPEARANCES[sos.phase].tone}>
      <SosStatusHeader sos={sos} />
      <AppText color="mutedText" align="center">
        {[t(`sos.types.${sos.type}`), sos.note].filter(Boolean).join(' · ')}
      </AppText>
      <Button
        label={t('sos.status.open')}
        onPress={() => navigation.navigate('SosStatus')}
      />
    </Card>
  );
}
