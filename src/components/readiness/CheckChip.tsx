import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import type { ReadinessCheck, ReadinessCheckId } from '../../models/readiness';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Chip } from '../common/Chip';
import type { IconName } from '../common/Icon';

const MIN_DISPLAYED_BYTES = 1_000_000;
const CHECK_ICONS: Record<ReadinessCheckId, IconName> = {
  guides: 'menu-book',
  map: 'map',
  resources: 'place',
  models: 'memory',
  bluetooth: 'bluetooth',
  notifications: 'notifications',
  profile: 'medical-information',
};

/** A check that is not met. A tap resolves it. */
export function CheckChip({ id, remainingBytes }: ReadinessCheck) {
  const { readiness } = useServices();
  const navigation = useAppNavigation();
  const resolveCheck = () =>
    id === 'profile'
      ? navigation.navigate('MedicalProfile')
      : showToastOnFailure(readiness.resolveCheck(id));
  const name = t(`readiness.checks.${id}`);
  const text =
    remainingBytes >= MIN_DISPLAYED_BYTES
      ? t('readiness.checkWithSize', {
          name,
          size: formatBytes(remainingBytes),
        })
      : name;
  return (
    <Chip
      icon={CHECK_ICONS[id]}
      text={text}
      label={t('common.actionOn', {
        action: t('readiness.setUp'),
        subject: text,
      })}
      onPress={resolveCheck}
    />
  );
}
