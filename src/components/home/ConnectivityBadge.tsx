import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useIsOnline } from '../../stores/networkStore';
import { SPACING } from '../../theme';
import { Badge } from '../common/Badge';

export function ConnectivityBadge() {
  const isOnline = useIsOnline();
  return (
    <View aria-live="polite" style={styles.container}>
      {!isOnline && (
        <Badge tone="warning" icon="cloud-off" text={t('home.offline')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: SPACING.lg } });
