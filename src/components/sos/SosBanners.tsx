import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import {
  formatOutgoingDetail,
  formatOutgoingTitle,
  formatSosSummary,
} from '../../i18n/formatSos';
import { isIncomingSosActive, selectOrigin } from '../../models/sos';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLocationStore } from '../../stores/locationStore';
import { useSetting } from '../../stores/settingsStore';
import { useIncomingSos, useSosStore } from '../../stores/sosStore';
import { Banner } from '../common/Banner';
import { PHASE_APPEARANCES } from './sosAppearance';

function OutgoingBanner() {
  const navigation = useAppNavigation();
  const outgoing = useSosStore(state => state.outgoing);
  if (!outgoing || outgoing.phase === 'cancelled') {
    return null;
  }
  return (
    <Banner
      {...PHASE_APPEARANCES[outgoing.phase]}
      title={formatOutgoingTitle(outgoing)}
      detail={formatOutgoingDetail(outgoing)}
      onPress={() => navigation.navigate('SosStatus')}
    />
  );
}

function IncomingBanner() {
  const navigation = useAppNavigation();
  const fix = useLocationStore(state => state.fix);
  const now = useCurrentTime();
  const origin = selectOrigin(fix, now);
  const units = useSetting('units');
  const messages = useIncomingSos().filter(
    sos => !sos.isDismissed && !sos.isExpired,
  );
  const activeCount = messages.filter(isIncomingSosActive).length;
  const [firstMessage] = messages;
  if (!firstMessage) {
    return null;
  }
  const openMessages = () =>
    activeCount > 1
      ? navigation.navigate('NearbySos')
      : navigation.navigate('IncomingSos', { id: firstMessage.id });
  return activeCount > 0 ? (
    <Banner
      icon="sos"
      tone="danger"
      title={t('sos.incoming.alarm', { count: activeCount })}
      detail={formatSosSummary(firstMessage, origin, units, now)}
      onPress={openMessages}
    />
  ) : (
    <Banner
      icon="check-circle"
      tone="safe"
      title={t('sos.incoming.headings.safe')}
      onPress={openMessages}
    />
  );
}

/** Keeps the user's own SOS and any incoming one a tap away. */
export function SosBanners() {
  return (
    <View style={styles.banners}>
      <IncomingBanner />
      <OutgoingBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 1 },
});
