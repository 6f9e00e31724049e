import { useFocusEffect } from '@react-navigation/native';
import { sum } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { LowSpaceNotice } from '../../components/downloads/LowSpaceNotice';
import { StorageKindRow } from '../../components/settings/StorageKindRow';
import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import { STORAGE_KINDS } from '../../models/storageUsage';
import { useCoreServices } from '../../stores/appStore';
import { useStorageUsage } from '../../stores/storageUsageStore';
import { SPACING } from '../../theme';

export function StorageUseScreen() {
  const { models } = useCoreServices().device.config;
  const { usage, refreshUsage } = useStorageUsage();
  useFocusEffect(refreshUsage);
  if (usage === 'loading') {
    return <LoadingState />;
  }
  if (usage === 'failed') {
    return (
      <Screen>
        <Notice
          message={t('storageUse.unreadable')}
          action={{ label: t('common.retry'), onPress: refreshUsage }}
        />
      </Screen>
    );
  }
  const { usedBytes, freeBytes } = usage;
  const hasModels = Boolean(models?.embedder ?? models?.instruct);
  const kinds = STORAGE_KINDS.filter(kind => kind !== 'models' || hasModels);
  return (
    <Screen>
      <View accessible style={styles.summary}>
        <AppText variant="title">
          {formatBytes(sum(Object.values(usedBytes)))}
        </AppText>
        <AppText variant="secondary" color="mutedText" align="center">
          {t('storageUse.summary', { size: formatBytes(freeBytes) })}
        </AppText>
      </View>
      <LowSpaceNotice />
      <ListGroup>
        {kinds.map(kind => (
          <StorageKindRow key={kind} kind={kind} byteCount={usedBytes[kind]} />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="mutedText">
        {t('storageUse.footnote')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: SPACING.md },
});
