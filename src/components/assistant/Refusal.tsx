import { t } from '../../i18n';
import type { ChatMessage } from '../../models/chat';
import {
  useAppNavigation,
  useOpenTab,
} from '../../navigation/useAppNavigation';
import { usePackStore } from '../../stores/packStore';
import { EmergencyCardGrid } from '../cards/EmergencyCardGrid';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { EmergencyCallButton } from '../common/EmergencyCallButton';
import { ChipGroup } from './ChipGroup';
import { GuideChips } from './GuideChips';

export function Refusal({ reply: { text, details } }: { reply: ChatMessage }) {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const packs = usePackStore(state => state.packs);
  const { relatedPackIds = [], suggestedGuides = [] } =
    details?.kind === 'noGuidance' ? details : {};
  const relatedPacks = relatedPackIds.flatMap(packId =>
    packs.filter(pack => pack.id === packId),
  );
  return (
    <>
      <AppText variant="section">{text}</AppText>
      <GuideChips
        title={t('assistant.suggestedGuides')}
        guides={suggestedGuides}
      />
      <ChipGroup title={t('assistant.relatedPacks')}>
        {relatedPacks.map(pack => (
          <Chip
            key={pack.id}
            icon={pack.installedAt === null ? 'download' : 'menu-book'}
            text={pack.title}
            onPress={() =>
              navigation.navigate('PackDetail', { packId: pack.id })
            }
          />
        ))}
      </ChipGroup>
      <Button
        icon="menu-book"
        label={t('guides.openLibrary')}
        onPress={() => openTab('Guides')}
      />
      <EmergencyCallButton />
      <EmergencyCardGrid />
    </>
  );
}
