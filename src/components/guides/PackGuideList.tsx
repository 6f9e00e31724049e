import { t } from '../../i18n';
import type { KnowledgePack } from '../../models/pack';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function PackGuideList({ pack }: { pack: KnowledgePack }) {
  const navigation = useAppNavigation();
  const isInstalled = pack.installedAt !== null;
  const urgentGuides = pack.guides.filter(guide => guide.lifeThreatening);
  const groups = [
    { title: t('guides.urgentGuidesTitle'), guides: urgentGuides },
    {
      title: t(
        urgentGuides.length > 0
          ? 'guides.otherGuidesTitle'
          : 'guides.guideListTitle',
      ),
      guides: pack.guides.filter(guide => !guide.lifeThreatening),
    },
  ].filter(group => group.guides.length > 0);
  return groups.map(({ title, guides }) => (
    <ListGroup key={title} title={title}>
      {guides.map(guide => (
        <ListRow
          key={guide.id}
          title={guide.title}
          onPress={
            isInstalled
              ? () => navigation.navigate('GuideDetail', { guideId: guide.id })
              : undefined
          }
        />
      ))}
    </ListGroup>
  ));
}
