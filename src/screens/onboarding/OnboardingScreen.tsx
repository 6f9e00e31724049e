import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { PERMISSION_ICONS } from '../../components/common/PermissionNotice';
import { OnboardingPage } from '../../components/onboarding/OnboardingPage';
import { PageDots } from '../../components/onboarding/PageDots';
import { WelcomePage } from '../../components/onboarding/WelcomePage';
import { AnalyticsRow } from '../../components/settings/AnalyticsRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import type { PermissionName } from '../../models/permission';
import { useCoreServices } from '../../stores/appStore';
import { useUpdateSettings } from '../../stores/settingsStore';

const PAGES = ['location', 'bluetooth', 'notifications', 'analytics'] as const;
const WELCOME_PAGE_INDEX = -1;

export function OnboardingScreen() {
  const { permissions, scope } = useCoreServices();
  const updateSettings = useUpdateSettings();
  const [pageIndex, setPageIndex] = useState(WELCOME_PAGE_INDEX);
  const page = PAGES[pageIndex];
  useAnnouncement(page && t(`onboarding.${page}.title`));

  const showNextPage = () => setPageIndex(pageIndex + 1);
  const requestPermission = (name: PermissionName) =>
    scope.runTask(() =>
      permissions.requestPermission(name).finally(showNextPage),
    );
  if (!page) {
    return <WelcomePage onContinue={showNextPage} />;
  }

  const footer = (
    <>
      <PageDots pageCount={PAGES.length} pageIndex={pageIndex} />
      {page === 'analytics' ? (
        <>
          <ListGroup>
            <AnalyticsRow />
          </ListGroup>
          <Button
            label={t('onboarding.finish')}
            onPress={() => updateSettings({ isOnboarded: true })}
          />
        </>
      ) : (
        <>
          <Button
            label={t(`onboarding.${page}.allow`)}
            onPress={() => requestPermission(page)}
          />
          <Button
            variant="plain"
            label={t('onboarding.skip')}
            onPress={showNextPage}
          />
        </>
      )}
    </>
  );
  return (
    <OnboardingPage footer={footer}>
      <IconTile
        icon={page === 'analytics' ? 'bug-report' : PERMISSION_ICONS[page]}
        size={120}
        shape="circle"
      />
      <AppText variant="pageHeading" role="heading" align="center">
        {t(`onboarding.${page}.title`)}
      </AppText>
      <AppText color="mutedText" align="center">
        {t(`onboarding.${page}.reason`)}
      </AppText>
    </OnboardingPage>
  );
}
