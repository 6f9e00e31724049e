import { ActivityPanel } from './panels/ActivityPanel';
import { AlertPanel } from './panels/AlertPanel';
import { LocationPanel } from './panels/LocationPanel';
import { NetworkPanel } from './panels/NetworkPanel';
import { NotificationPanel } from './panels/NotificationPanel';
import { PermissionPanel } from './panels/PermissionPanel';
import { PhonesPanel } from './panels/PhonesPanel';
import { StickPanel } from './panels/StickPanel';
import { SystemPanel } from './panels/SystemPanel';
import { VoicePanel } from './panels/VoicePanel';
import { PhoneFrame } from './PhoneFrame';
import { StickFrame } from './StickFrame';
import { useWorkbenchStore } from './workbenchStore';

export function Workbench() {
  const phoneIds = useWorkbenchStore(state => state.phoneIds);
  return (
    <div className="workbench">
      <main className="devices">
        <StickFrame />
        {phoneIds.map(phoneId => (
          <PhoneFrame key={phoneId} phoneId={phoneId} />
        ))}
      </main>
      <aside className="sidebar">
        <h1>Holdfast workbench</h1>
        <PhonesPanel />
        <StickPanel />
        <NetworkPanel />
        <LocationPanel />
        <AlertPanel />
        <PermissionPanel />
        <SystemPanel />
        <VoicePanel />
        <NotificationPanel />
        <ActivityPanel />
      </aside>
    </div>
  );
}
