import { partition } from 'es-toolkit';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import type { GuideSearchResult } from '../../models/retrieval';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePackStore } from '../../stores/packStore';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';

interface GuideSearchResultsProps {
  /** Undefined while loading. */
  results: GuideSearchResult[] | undefined;
  onClear(): void;
}

export function GuideSearchResults({
  results,
  onClear,
}: GuideSearchResultsProps) {
  const navigation = useAppNavigation();
  const packs = usePackStore(state => state.packs);
  useAnnouncement(
    results && t('guideSearch.resultCount', { count: results.length }),
  );
  if (!results) {
    return <LoadingState />;
  }
  const findPack = (packId: string) => packs.find(({ id }) => id === packId);
  const [installedResults, otherResults] = partition(results, ({ packId }) =>
    Boolean(findPack(packId)?.installedVersion),
  );
  return (
    <Screen keyboardDismissMode="on-drag">
      {results.length === 0 && (
        <EmptyState
          icon="search-off"
          title={t('guideSearch.emptyTitle')}
          message={t('guideSearch.emptyMessage')}
          action={{ label: t('guideSearch.showPacks'), onPress: onClear }}
        />
      )}
      {installedResults.length > 0 && (
        <ListGroup
          title={t('guideSearch.resultCount', {
            count: installedResults.length,
          })}
        >
          {installedResults.map(({ guideId, sectionId, title, heading }) => (
            <ListRow
              key={guideId}
              title={title}
              description={heading}
              onPress={() =>
                navigation.navigate('GuideDetail', { guideId, sectionId })
              }
            />
          ))}
        </ListGroup>
      )}
      {otherResults.length > 0 && (
        <ListGroup title={t('guideSearch.notInstalledTitle')}>
          {otherResults.map(({ guideId, packId, title }) => (
            <ListRow
              key={guideId}
              title={title}
              description={findPack(packId)?.title}
              onPress={() => navigation.navigate('PackDetail', { packId })}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
