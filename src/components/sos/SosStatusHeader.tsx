import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  formatOutgoingDetail,
  formatOutgoingTitle,
} from '../../i18n/formatSos';
import type { OutgoingSos } from '../../models/sos';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { PHASE_APPEARANCES } from './sosAppearance';

const SHORT_WINDOW_HEIGHT = 700;

/** Needs neither storage nor a navigator. */
export function SosStatusHeader({ sos }: { sos: OutgoingSos }) {
  const iconSize =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 72 : 120;
  const title = formatOutgoingTitle(sos);
  const detail = formatOutgoingDetail(sos);

  return (
    <View style={styles.header}>
      <IconTile
        {...PHASE_APPEARANCES[sos.phase]}
        size={iconSize}
        shape="circle"
      />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="section" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm },
});
