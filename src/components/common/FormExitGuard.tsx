import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { t } from '../../i18n';
import { Dialog } from './Dialog';

/** Asks before a form with changes is left, and closes the form's screen once it is saved. */
export function FormExitGuard({
  hasChanges,
  isSaved,
}: {
  hasChanges: boolean;
  isSaved: boolean;
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      icon="edit-note"
      tone="warning"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      actions={[
        {
          label: t('common.discard'),
          variant: 'dangerSecondary',
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      dismissLabel={t('common.keepEditing')}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
