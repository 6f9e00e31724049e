import { HeaderShownContext } from '@react-navigation/elements';
import { useContext } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyCardGrid } from '../../components/cards/EmergencyCardGrid';
import { Button } from '../../components/common/Button';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { CrashBoundary } from '../../components/recovery/CrashBoundary';
import { BluetoothNotice } from '../../components/sos/BluetoothNotice';
import { CancelSosButton } from '../../components/sos/CancelSosButton';
import { SosHoldButton } from '../../components/sos/SosHoldButton';
import { SosStatusHeader } from '../../components/sos/SosStatusHeader';
import { t } from '../../i18n';
import { isOutgoingSosActive } from '../../models/sos';
import { useCoreServices } from '../../stores/appStore';
import { useSosStore } from '../../stores/sosStore';

/** Includes the status, because the crashed screen may be the SOS status screen. */
function SosControls() {
  const outgoing = useSosStore(state => state.outgoing);
  return (
    <>
      {outgoing && <SosStatusHeader sos={outgoing} />}
      {isOutgoingSosActive(outgoing) ? <CancelSosButton /> : <SosHoldButton />}
      <BluetoothNotice />
    </>
  );
}

/** Each part has its own boundary, because it may be what crashed the screen. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { sos } = useCoreServices();
  const insets = useSafeAreaInsets();
  const paddingTop = useContext(HeaderShownContext) ? 0 : insets.top;
  const plainSosButton = (
    <Button
      variant="danger"
      label={t('sos.hold.sendNow')}
      onPress={() => sos.sendSos()}
    />
  );
  return (
    <View style={[styles.container, { paddingTop }]}>
      <Screen>
        <Notice
          icon="error-outline"
          title={t('recovery.title')}
          message={t('recovery.message')}
          action={{
            label: t('common.retry'),
            onPress: () => resetErrorBoundary(),
          }}
        />
        <CrashBoundary fallback={plainSosButton}>
          <SosControls />
        </CrashBoundary>
        <CrashBoundary fallback={null}>
          <EmergencyCallButton />
        </CrashBoundary>
        <CrashBoundary fallback={null}>
          <EmergencyCardGrid />
        </CrashBoundary>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
