import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow, SwitchRow } from '../../components/common/ListRow';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { useScreenContentStyle } from '../../components/common/Screen';
import { BluetoothNotice } from '../../components/sos/BluetoothNotice';
import { IncomingSosCard } from '../../components/sos/IncomingSosCard';
import { useSilenceAlarm } from '../../components/sos/useSilenceAlarm';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { useSetting, useUpdateSettings } from '../../stores/settingsStore';
import { useIncomingSos, useMeshStore } from '../../stores/sosStore';
import { SPACING } from '../../theme';

function MeshSettings() {
  const peerCount = useMeshStore(state => state.peerCount);
  const isBackgroundRelayEnabled = useSetting('isBackgroundRelayEnabled');
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.settings}>
      <BluetoothNotice />
      <PermissionNotice name="notifications" />
      <ListGroup title={t('sos.nearby.thisPhone')}>
        <ListRow
          icon="bluetooth-connected"
          title={t('sos.nearby.connected', { count: peerCount })}
          description={t('sos.nearby.explanation')}
        />
        <SwitchRow
          icon="hearing"
          title={t('sos.nearby.background')}
          description={t('sos.nearby.backgroundDescription')}
          isOn={isBackgroundRelayEnabled}
          onChange={isOn => updateSettings({ isBackgroundRelayEnabled: isOn })}
        />
      </ListGroup>
    </View>
  );
}

export function NearbySosScreen() {
  const messages = useIncomingSos();
  const now = useCurrentTime();
  return (
    <FlatList
      data={messages}
      renderItem={({ item }) => <IncomingSosCard sos={item} now={now} />}
      ListEmptyComponent={
        <EmptyState
          icon="sensors"
          title={t('sos.nearby.emptyTitle')}
          message={t('sos.nearby.emptyMessage')}
        />
      }
      ListFooterComponent={MeshSettings}
      onTouchStart={useSilenceAlarm()}
      contentContainerStyle={useScreenContentStyle()}
    />
  );
}

const styles = StyleSheet.create({ settings: { gap: SPACING.md } });
