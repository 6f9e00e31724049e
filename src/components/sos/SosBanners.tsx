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
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useTintStyle } from '../common/useTintStyle';
import { PHASE_APPEARANCES } from './sosAppearance';

// Banners do not scroll, so larger text would leave no room for the screen.
const MAX_FONT_SCALE = 1.3;

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  onPress(): void;
}

function Banner({ icon, tone, title, detail, onPress }: BannerProps) {
  return (
    <Touchable
      label={[title, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.banner, useTintStyle(tone)]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="caption"
            tone={tone}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}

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
  const origin = selectOrigin(fix, useCurrentTime());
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
      detail={formatSosSummary(firstMessage, origin, units)}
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
    <View aria-live="polite" style={styles.banners}>
      <IncomingBanner />
      <OutgoingBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
