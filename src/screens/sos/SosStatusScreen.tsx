import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { Screen } from '../../components/common/Screen';
import { BluetoothNotice } from '../../components/sos/BluetoothNotice';
import { CancelSosButton } from '../../components/sos/CancelSosButton';
import { OutgoingFacts } from '../../components/sos/OutgoingFacts';
import { ReceiptFigures } from '../../components/sos/ReceiptFigures';
import { SosStatusHeader } from '../../components/sos/SosStatusHeader';
import { TextMessageButton } from '../../components/sos/TextMessageButton';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { t } from '../../i18n';
import { isOutgoingSosActive, type OutgoingSos } from '../../models/sos';
import type { ScreenProps } from '../../navigation/types';
import { useCoreServices } from '../../stores/appStore';
import { useSosStore } from '../../stores/sosStore';
import { createStyles, SPACING } from '../../theme';

function KeepAwake() {
  useKeepAwake();
  return null;
}

function ActiveStatus({ outgoing }: { outgoing: OutgoingSos }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { device, sos } = useCoreServices();
  const { platform } = device.system;
  const { phase } = outgoing;
  const sendAgain = {
    label: t('sos.status.sendAgain'),
    onPress: () => sos.sendSos(),
  };
  return (
    <>
      {/* A locked iPhone is hard to discover; Android keeps sending and saves its battery. */}
      {platform === 'ios' && isOutgoingSosActive(outgoing) && <KeepAwake />}
      <Screen>
        <SosStatusHeader sos={outgoing} />
        {phase === 'broadcasting' && (
          <AppText variant="secondary" color="mutedText" align="center">
            {t(
              outgoing.peerCount > 0
                ? 'sos.status.caution'
                : 'sos.status.searching',
            )}
          </AppText>
        )}
        <BluetoothNotice />
        {phase === 'offering' && (
          <Notice message={t('sos.status.offering')} action={sendAgain} />
        )}
        {phase === 'expired' && (
          <Button variant="danger" icon="sensors" {...sendAgain} />
        )}
        <ReceiptFigures sos={outgoing} />
        <EmergencyCallButton />
        <TextMessageButton sos={outgoing} />
        <OutgoingFacts sos={outgoing} />
        <PermissionNotice name="location" />
        {outgoing.isUnsaved && <Notice message={t('sos.status.unsaved')} />}
        <Notice tone="neutral" message={t(`sos.status.keepOpen.${platform}`)} />
      </Screen>
      <View
        style={[styles.footer, { paddingBottom: SPACING.md + insets.bottom }]}
      >
        <CancelSosButton />
      </View>
    </>
  );
}

export function SosStatusScreen({ navigation }: ScreenProps<'SosStatus'>) {
  const styles = useStyles();
  const outgoing = useSosStore(state => state.outgoing);
  const closeAction = {
    label: t('sos.status.done'),
    onPress: () => navigation.goBack(),
  };
  if (!outgoing) {
    return (
      <Screen>
        <EmptyState
          icon="sensors-off"
          tone="neutral"
          title={t('sos.status.emptyTitle')}
          message={t('sos.status.emptyMessage')}
          action={closeAction}
        />
      </Screen>
    );
  }
  if (outgoing.phase !== 'cancelled') {
    return <ActiveStatus outgoing={outgoing} />;
  }
  return (
    <Screen contentContainerStyle={styles.centered}>
      <SosStatusHeader sos={outgoing} />
      <AppText color="mutedText" align="center">
        {t('sos.status.cancelExplanation')}
      </AppText>
      <BluetoothNotice />
      <Button {...closeAction} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  centered: { justifyContent: 'center', gap: SPACING.lg },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
