import { t } from '../../i18n';
import type { Citation } from '../../models/chat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Chip } from '../common/Chip';

interface CitationChipProps {
  citation: Citation;
  labelKey?: 'openCitation' | 'openSummarySource';
}

export function CitationChip({
  citation,
  labelKey = 'openCitation',
}: CitationChipProps) {
  const navigation = useAppNavigation();
  const { guideId, sectionId, guideTitle: guide, heading: section } = citation;
  return (
    <Chip
      icon="menu-book"
      text={t('assistant.citation', { guide, section })}
      label={t(`assistant.${labelKey}`, { guide, section })}
      onPress={() =>
        navigation.navigate('GuideDetail', { guideId, sectionId, citation })
      }
    />
  );
}
