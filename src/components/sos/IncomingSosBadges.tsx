import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { IncomingSos } from '../../models/sos';
import { SPACING } from '../../theme';
import { Badge } from '../common/Badge';
import { getIncomingState, INCOMING_TONES } from './sosAppearance';

export function IncomingSosBadges({ sos }: { sos: IncomingSos }) {
  return (
    <View style={styles.badges}>
      <Badge
        tone={INCOMING_TONES[getIncomingState(sos)]}
        text={t(`sos.types.${sos.type}`)}
      />
      {!sos.isVerified && (
        <Badge
          tone="warning"
          icon="gpp-maybe"
          text={t('sos.incoming.unverified')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
