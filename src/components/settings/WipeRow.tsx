import { useState } from 'react';
import { t } from '../../i18n';
import { ListRow } from '../common/ListRow';
import { WipeDialog } from './WipeDialog';

export function WipeRow() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-forever"
        tone="danger"
        title={t('wipe.action')}
        description={t('wipe.description')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <WipeDialog onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
