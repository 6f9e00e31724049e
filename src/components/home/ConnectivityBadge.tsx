import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useIsOnline } from '../../stores/networkStore';
import { MAX_HEADER_FONT_SCALE, SPACING } from '../../theme';
import { Badge } from '../common/Badge';

export function ConnectivityBadge() {
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      {!isOnline && (
        <Badge
          tone="warning"
          icon="cloud-off"
          text={t('home.offline')}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: SPACING.lg } });
