import { useState } from 'react';
import { Dialog } from '../../components/common/Dialog';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { Screen } from '../../components/common/Screen';
import { CriticalInfoCard } from '../../components/stick/CriticalInfoCard';
import { PairingView } from '../../components/stick/PairingView';
import { StickSummary } from '../../components/stick/StickSummary';
import { UnpairRow } from '../../components/stick/UnpairRow';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../stores/appStore';
import { usePermissionStatus } from '../../stores/permissionStore';
import { useStickState } from '../../stores/stickStore';
import { showToast } from '../../stores/toastStore';

export function StickScreen({ navigation }: ScreenProps<'Stick'>) {
  const services = useServices();
  const { stick } = useStickState();
  const isLocationGranted = usePermissionStatus('location') === 'granted';
  const [hasEraseFailed, setHasEraseFailed] = useState(false);

  const unpairStick = async () => {
    if (await services.stick.unpairStick()) {
      showToast(t('stick.unpair.done'));
    } else {
      setHasEraseFailed(true);
    }
  };

  return (
    // The key resets the scroll position on pairing and unpairing.
    <Screen key={stick?.id}>
      {stick ? (
        <>
          <StickSummary stick={stick} />
          <PermissionNotice
            name={isLocationGranted ? 'backgroundLocation' : 'location'}
          />
          <CriticalInfoCard stick={stick} />
          <ListGroup>
            <ListRow
              icon="edit"
              title={t('stick.rename.title')}
              onPress={() => navigation.navigate('RenameStick')}
            />
            <UnpairRow onConfirm={unpairStick} />
          </ListGroup>
        </>
      ) : (
        <PairingView />
      )}
      {hasEraseFailed && (
        <Dialog
          icon="watch-off"
          tone="warning"
          title={t('stick.unpair.notErasedTitle')}
          message={t('stick.unpair.outOfReach')}
          actions={[]}
          dismissLabel={t('common.close')}
          onDismiss={() => setHasEraseFailed(false)}
        />
      )}
    </Screen>
  );
}
