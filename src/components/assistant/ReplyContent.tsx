import { Fragment } from 'react';
import { t } from '../../i18n';
import type { ChatMessage, Citation } from '../../models/chat';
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
import { SectionBody } from '../guides/SectionBody';

function CitationChip({ citation }: { citation: Citation }) {
  const navigation = useAppNavigation();
  const { guideId, sectionId, guideTitle: guide, heading: section } = citation;
  return (
    <Chip
      icon="menu-book"
      text={t('assistant.citation', { guide, section })}
      label={t('assistant.openCitation', { guide, section })}
      onPress={() =>
        navigation.navigate('GuideDetail', { guideId, sectionId, citation })
      }
    />
  );
}

function RelatedPacks({ packIds }: { packIds: string[] }) {
  const navigation = useAppNavigation();
  const packs = usePackStore(state => state.packs).filter(pack =>
    packIds.includes(pack.id),
  );
  return packs.map((pack, index) => (
    <Fragment key={pack.id}>
      {index === 0 && (
        <AppText color="mutedText">{t('assistant.relatedPacks')}</AppText>
      )}
      <Chip
        icon="download"
        text={pack.title}
        onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
      />
    </Fragment>
  ));
}

export function ReplyContent({ message }: { message: ChatMessage }) {
  const openTab = useOpenTab();
  const { text, citations, details } = message;
  if (details?.kind !== 'answer') {
    return (
      <>
        <AppText variant="section">{text}</AppText>
        {details?.kind === 'noGuidance' && (
          <RelatedPacks packIds={details.relatedPackIds} />
        )}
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
  return (
    <>
      <AppText variant="section">{citations[0]?.guideTitle}</AppText>
      {details.isMedical && (
        <AppText variant="label" tone="danger">
          {t('assistant.medicalLine')}
        </AppText>
      )}
      {details.isMedical && <EmergencyCallButton />}
      <SectionBody markdown={text} />
      {citations.map(citation => (
        <CitationChip
          key={`${citation.guideId}#${citation.sectionId}`}
          citation={citation}
        />
      ))}
    </>
  );
}
