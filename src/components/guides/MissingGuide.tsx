import { t } from '../../i18n';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { usePackOfGuide } from '../../stores/packStore';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { PackCard } from './PackCard';

export function MissingGuide({ guideId }: { guideId: string }) {
  const openTab = useOpenTab();
  const pack = usePackOfGuide(guideId);
  return (
    <Screen>
      <EmptyState
        icon="menu-book"
        title={t('guides.missingTitle')}
        message={
          pack
            ? t('guides.missingMessage', { title: pack.title })
            : t('guides.removedMessage')
        }
        action={
          pack
            ? undefined
            : {
                label: t('guides.openLibrary'),
                onPress: () => openTab('Guides'),
              }
        }
      />
      {pack && <PackCard pack={pack} />}
    </Screen>
  );
}
