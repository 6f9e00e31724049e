import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import type { LanguageModel, ModelState } from '../../models/languageModel';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { SPACING, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import type { ButtonProps } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { useConfirmation } from '../common/useConfirmation';
import { DownloadProgress } from '../downloads/DownloadProgress';
import {
  createTransferButtons,
  TRANSFER_TONES,
} from '../downloads/transferControls';
import { describeModelState } from './describeModelState';

const ROLE_ICONS = {
  embedder: 'manage-search',
  instruct: 'short-text',
} as const;
const STATE_TONES: Record<ModelState, Tone> = {
  ...TRANSFER_TONES,
  available: 'neutral',
  failed: 'danger',
  installed: 'safe',
  loadFailed: 'warning',
};

function useModelButtons(
  { role, state }: LanguageModel,
  onDelete: () => void,
): ButtonProps[] {
  const { languageModels } = useServices();
  const downloadModel = () =>
    showToastOnFailure(languageModels.downloadModel(role));
  const deleteButton: ButtonProps = {
    label: t('common.delete'),
    icon: 'delete-outline',
    variant: 'dangerSecondary',
    onPress: onDelete,
  };
  const buttonsByState: Record<ModelState, ButtonProps[]> = {
    ...createTransferButtons({
      pauseDownload: () => languageModels.pauseDownload(role),
      resumeDownload: () => languageModels.downloadModel(role),
      cancelDownload: () => languageModels.deleteModel(role),
    }),
    available: [
      {
        label: t('languageModels.download'),
        icon: 'download',
        onPress: downloadModel,
      },
    ],
    failed: [
      { label: t('common.retry'), icon: 'refresh', onPress: downloadModel },
      {
        label: t('common.cancel'),
        variant: 'secondary',
        onPress: () => showToastOnFailure(languageModels.deleteModel(role)),
      },
    ],
    installed: [deleteButton],
    loadFailed: [
      {
        label: t('languageModels.turnOn'),
        onPress: () =>
          showToastOnFailure(languageModels.clearLoadFailure(role)),
      },
      deleteButton,
    ],
  };
  return buttonsByState[state];
}

export function ModelCard({ model }: { model: LanguageModel }) {
  const { role, name, state, failure, sizeBytes, storedBytes } = model;
  const { languageModels } = useServices();
  const title = t(`languageModels.roles.${role}.title`);
  const size = formatBytes(sizeBytes);
  const { dialog, requestConfirmation } = useConfirmation({
    icon: 'delete-outline',
    title: t('languageModels.deleteTitle'),
    message: t('languageModels.deleteMessage', { size }),
    confirmLabel: t('languageModels.deleteConfirm'),
    onConfirm: () => showToastOnFailure(languageModels.deleteModel(role)),
  });
  const buttons = useModelButtons(model, requestConfirmation);

  return (
    <Card stripe={STATE_TONES[state]}>
      <View style={styles.header}>
        <IconTile icon={ROLE_ICONS[role]} size={44} />
        <View style={styles.title}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          <Badge text={describeModelState(model)} tone={STATE_TONES[state]} />
        </View>
      </View>
      <View>
        <AppText>{t(`languageModels.roles.${role}.purpose`)}</AppText>
        <AppText variant="secondary" color="mutedText">
          {t('languageModels.facts', { name, size })}
        </AppText>
      </View>
      <DownloadProgress
        title={title}
        state={state}
        progress={storedBytes / sizeBytes}
        failure={failure}
      />
      {state === 'loadFailed' && (
        <Notice message={t('languageModels.loadFailedMessage')} />
      )}
      <ButtonRow buttons={buttons} subject={title} />
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, gap: 2 },
});
