import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatStickPages } from '../../i18n/formatStickPages';
import { hasProfileContent } from '../../models/profile';
import type { Stick } from '../../models/stick';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../stores/appStore';
import { useProfile } from '../../stores/profileStore';
import { useStickState } from '../../stores/stickStore';
import { showToast, showToastOnFailure } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DisplayWarnings } from './DisplayWarnings';
import { PagePreviews } from './PagePreviews';

export function CriticalInfoCard({ stick }: { stick: Stick }) {
  const navigation = useAppNavigation();
  const services = useServices();
  const isConnected = useStickState().connection === 'connected';
  const profile = useProfile();
  const pages = useMemo(() => formatStickPages(profile), [profile]);
  const [isPushing, setIsPushing] = useState(false);
  const hasProfile = hasProfileContent(profile);

  const pushProfile = async () => {
    setIsPushing(true);
    if (
      await showToastOnFailure(
        services.stick.pushProfile(),
        t('stick.preview.pushFailed'),
      )
    ) {
      showToast(t('stick.preview.pushed'));
    }
    setIsPushing(false);
  };

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="section" role="heading">
          {t('stick.preview.title')}
        </AppText>
        {stick.isProfileOutdated && (
          <Badge
            tone="warning"
            icon="schedule"
            text={t('stick.preview.outdated')}
          />
        )}
        {!stick.isProfileOutdated && hasProfile && (
          <Badge tone="safe" icon="check" text={t('stick.preview.upToDate')} />
        )}
      </View>
      <PagePreviews pages={pages} />
      {pages.length > 1 && (
        <AppText variant="secondary" color="mutedText">
          {t('stick.preview.pageCount', { count: pages.length })}
        </AppText>
      )}
      <DisplayWarnings profile={profile} />
      {hasProfile && (
        <Button
          icon="upload"
          label={t('stick.preview.push')}
          disabled={!isConnected || isPushing}
          onPress={pushProfile}
        />
      )}
      <Button
        variant={hasProfile ? 'secondary' : 'primary'}
        label={t(
          hasProfile ? 'stick.preview.editProfile' : 'stick.preview.addProfile',
        )}
        onPress={() => navigation.navigate('MedicalProfile')}
      />
      {stick.isProfileOutdated && !isConnected && (
        <AppText variant="secondary" color="mutedText">
          {t('stick.preview.waiting')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
