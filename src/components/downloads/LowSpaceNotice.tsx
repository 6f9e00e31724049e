import { t } from '../../i18n';
import { useDownloadStore } from '../../stores/downloadStore';
import { Notice } from '../common/Notice';

export function LowSpaceNotice() {
  const isSpaceLow = useDownloadStore(state => state.isSpaceLow);
  return isSpaceLow ? (
    <Notice icon="sd-storage" message={t('downloads.lowSpace')} />
  ) : null;
}
