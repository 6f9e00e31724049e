import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import type { IncomingSos } from '../../models/sos';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { IncomingSosBadges } from './IncomingSosBadges';
import {
  getIncomingState,
  INCOMING_TONES,
  SOS_TYPE_ICONS,
} from './sosAppearance';

export function IncomingSosHeader({ sos }: { sos: IncomingSos }) {
  const state = getIncomingState(sos);
  const heading = t(`sos.incoming.headings.${state}`);
  // StatusAnnouncer announces an active SOS.
  useAnnouncement(state === 'active' ? null : heading);
  return (
    <View style={styles.header}>
      <IconTile
        icon={SOS_TYPE_ICONS[sos.type]}
        tone={INCOMING_TONES[state]}
        size={64}
        shape="circle"
      />
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {heading}
        </AppText>
        <IncomingSosBadges sos={sos} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
