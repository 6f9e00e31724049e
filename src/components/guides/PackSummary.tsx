import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import type { KnowledgePack, PackState } from '../../models/pack';
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import {
  describeTransfer,
  isTransferState,
  TRANSFER_TONES,
} from '../downloads/transferControls';

export const PACK_STATE_TONES: Record<PackState, Tone> = {
  available: 'neutral',
  ...TRANSFER_TONES,
  installed: 'safe',
  updateAvailable: 'info',
  failed: 'danger',
};

const TOPIC_ICONS = new Map<string, IconName>([
  ['first-aid', 'medical-services'],
  ['child-safety', 'child-care'],
  ['medications', 'medication'],
  ['water-food', 'water-drop'],
  ['shelter-survival', 'cabin'],
  ['disasters', 'thunderstorm'],
  ['preparation', 'backpack'],
  ['mechanical', 'build'],
  ['farm', 'agriculture'],
  ['legal', 'gavel'],
]);

export function describePackState({
  state,
  progress,
  installedAt,
}: KnowledgePack): string {
  if (isTransferState(state)) {
    return describeTransfer(state, progress);
  }
  return state === 'failed' && installedAt !== null
    ? t('guides.updateFailed')
    : t(`guides.state.${state}`);
}

export function listPackFacts(pack: KnowledgePack): string[] {
  return [
    t('guides.basedOn', { authority: pack.authority }),
    t('guides.packFacts', {
      count: pack.guides.length,
      size: formatBytes(pack.sizeBytes),
      version: pack.version,
    }),
  ];
}

interface PackSummaryProps {
  pack: KnowledgePack;
  /** Space kept free at the end of the title row. */
  titleInset?: number;
}

export function PackSummary({ pack, titleInset }: PackSummaryProps) {
  return (
    <View style={styles.summary}>
      <View style={[styles.header, { marginEnd: titleInset }]}>
        <IconTile icon={TOPIC_ICONS.get(pack.topic) ?? 'menu-book'} size={44} />
        <View style={styles.title}>
          <AppText variant="cardTitle">{pack.title}</AppText>
          <Badge
            text={describePackState(pack)}
            tone={PACK_STATE_TONES[pack.state]}
          />
        </View>
      </View>
      <View>
        {listPackFacts(pack).map(fact => (
          <AppText key={fact} variant="caption" color="mutedText">
            {fact}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, gap: 2 },
});
