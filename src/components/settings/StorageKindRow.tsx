import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import type { StorageKind } from '../../models/storageUsage';
import {
  useAppNavigation,
  useOpenTab,
} from '../../navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';

/** Opens the screen where data of this kind is managed. */
export function StorageKindRow({
  kind,
  byteCount,
}: {
  kind: StorageKind;
  byteCount: number;
}) {
  const { navigate } = useAppNavigation();
  const openTab = useOpenTab();
  const propsByKind = {
    guides: { icon: 'menu-book', onPress: () => openTab('Guides') },
    maps: { icon: 'map', onPress: () => navigate('OfflineRegions') },
    models: { icon: 'memory', onPress: () => navigate('LanguageModels') },
    chat: { icon: 'forum', onPress: () => openTab('Assistant') },
    alerts: { icon: 'warning-amber', onPress: () => openTab('Alerts') },
    other: { icon: 'settings' },
  } as const;
  return (
    <ListRow
      {...propsByKind[kind]}
      title={t(`storageUse.kinds.${kind}`)}
      value={formatBytes(byteCount)}
    />
  );
}
