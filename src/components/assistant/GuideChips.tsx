import { t } from '../../i18n';
import type { GuideLink } from '../../models/retrieval';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Chip } from '../common/Chip';
import { ChipGroup } from './ChipGroup';

interface GuideChipsProps {
  title: string;
  guides: GuideLink[];
}

export function GuideChips({ title, guides }: GuideChipsProps) {
  const navigation = useAppNavigation();
  return (
    <ChipGroup title={title}>
      {guides.map(guide => (
        <Chip
          key={guide.id}
          text={guide.title}
          label={t('assistant.openGuide', { guide: guide.title })}
          onPress={() =>
            navigation.navigate('GuideDetail', { guideId: guide.id })
          }
        />
      ))}
    </ChipGroup>
  );
}
