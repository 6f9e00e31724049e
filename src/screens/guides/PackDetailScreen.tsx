import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Dialog } from '../../components/common/Dialog';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { PackActions } from '../../components/guides/PackActions';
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
        <PackActions pack={pack} />
      </Card>
      {!isInstalled && (
        <AppText color="mutedText">{t('guides.installToRead')}</AppText>
      )}
      <ListGroup title={t('guides.guideListTitle')}>
        {pack.guides.map(guide => (
          <ListRow
            key={guide.id}
            title={guide.title}
            onPress={
              isInstalled
                ? () =>
                    navigation.navigate('GuideDetail', { guideId: guide.id })
                : undefined
            }
          />
        ))}
      </ListGroup>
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
