import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Dialog } from '../../components/common/Dialog';
import { Screen } from '../../components/common/Screen';
import { PackActions } from '../../components/guides/PackActions';
import { PackGuideList } from '../../components/guides/PackGuideList';
import { PackSummary } from '../../components/guides/PackSummary';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../stores/appStore';
import { usePack } from '../../stores/packStore';
import { showToastOnFailure } from '../../stores/toastStore';

export function PackDetailScreen({
  route,
  navigation,
}: ScreenProps<'PackDetail'>) {
  const { packs } = useServices();
  const pack = usePack(route.params.packId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (!pack) {
    return null;
  }

  const isInstalled = pack.installedAt !== null;
  const deletePack = async () => {
    setIsConfirmingDelete(false);
    if (await showToastOnFailure(packs.deletePack(pack.id))) {
      navigation.goBack();
    }
  };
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
      {isInstalled && (
        <Button
          variant="dangerSecondary"
          icon="delete-outline"
          label={t('guides.deletePack')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <Dialog
          icon="delete-outline"
          tone="danger"
          title={t('guides.deleteTitle', { title: pack.title })}
          message={t('guides.deleteMessage')}
          actions={[
            {
              label: t('common.delete'),
              variant: 'danger',
              onPress: deletePack,
            },
          ]}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
