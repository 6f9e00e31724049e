import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { DeletePackButton } from '../../components/guides/DeletePackButton';
import { PackActions } from '../../components/guides/PackActions';
import { PackGuideList } from '../../components/guides/PackGuideList';
import { PackSummary } from '../../components/guides/PackSummary';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { usePack } from '../../stores/packStore';

export function PackDetailScreen({ route }: ScreenProps<'PackDetail'>) {
  const pack = usePack(route.params.packId);
  if (!pack) {
    return null;
  }

  const isInstalled = pack.installedAt !== null;
  return (
    <Screen>
      <Card>
        <PackSummary pack={pack} />
        <AppText>{pack.description}</AppText>
        <PackActions pack={pack} />
      </Card>
      {!isInstalled && (
        <AppText color="mutedText">{t('guides.installToRead')}</AppText>
      )}
      <PackGuideList pack={pack} />
      {isInstalled && <DeletePackButton pack={pack} />}
    </Screen>
  );
}
