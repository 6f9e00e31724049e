import { useDeferredValue } from 'react';
import { AlertsFigure } from '../../components/alerts/AlertsFigure';
import { EmergencyCardGrid } from '../../components/cards/EmergencyCardGrid';
import { ActionCard, ActionGrid } from '../../components/common/ActionCard';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { FigureCard } from '../../components/common/FigureCard';
import { ListGroup } from '../../components/common/ListGroup';
import { PermissionNotice } from '../../components/common/PermissionNotice';
import { StorageFailureNotice } from '../../components/common/RequireStorage';
import { Screen } from '../../components/common/Screen';
import { NearestResourcesCard } from '../../components/map/NearestResourcesCard';
import { ReadinessCard } from '../../components/readiness/ReadinessCard';
import { LowBatteryRow } from '../../components/settings/LowBatteryRow';
import { MedicalCardLink } from '../../components/profile/MedicalCardLink';
import { BluetoothNotice } from '../../components/sos/BluetoothNotice';
import { HomeSos } from '../../components/sos/HomeSos';
import { PhonesNearbyFigure } from '../../components/sos/PhonesNearbyFigure';
import { StickFigure } from '../../components/stick/StickFigure';
import { t } from '../../i18n';
import { useOpenTab } from '../../navigation/useAppNavigation';

export function HomeScreen() {
  const openTab = useOpenTab();
  // False in the first render, so that SOS does not wait for what is off screen.
  const hasPainted = useDeferredValue(true, false);
  return (
    <Screen>
      <HomeSos />
      <EmergencyCallButton />
      <StorageFailureNotice />
      <FigureCard>
        <AlertsFigure />
        <PhonesNearbyFigure />
        <StickFigure />
      </FigureCard>
      <ActionGrid>
        <ActionCard
          tone="info"
          icon="forum"
          title={t('home.askTitle')}
          onPress={() => openTab('Assistant')}
        />
        <ActionCard
          tone="safe"
          icon="menu-book"
          title={t('home.guidesTitle')}
          onPress={() => openTab('Guides')}
        />
      </ActionGrid>
      <BluetoothNotice />
      {hasPainted && (
        <>
          <EmergencyCardGrid />
          <MedicalCardLink />
          <ReadinessCard />
          <ListGroup>
            <LowBatteryRow />
          </ListGroup>
          <NearestResourcesCard />
          <PermissionNotice name="location" />
        </>
      )}
    </Screen>
  );
}
