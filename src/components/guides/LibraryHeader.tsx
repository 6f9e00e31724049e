import { t } from '../../i18n';
import { usePackStore } from '../../stores/packStore';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { InstallAllButton } from './InstallAllButton';

export function LibraryHeader() {
  const isComplete = usePackStore(state =>
    state.packs.every(pack => pack.installedAt !== null),
  );
  if (isComplete) {
    return (
      <Notice
        tone="safe"
        icon="offline-pin"
        message={t('guides.allInstalled')}
      />
    );
  }
  return (
    <>
      <AppText color="mutedText">{t('guides.introduction')}</AppText>
      <InstallAllButton />
    </>
  );
}
