import { Panel } from '../controls';
import { useSelectedPhone } from '../useSelectedPhone';

export function NotificationPanel() {
  const { state, setState } = useSelectedPhone();
  return (
    <Panel title="Notifications">
      {state.notifications.length === 0 && <p className="hint">None.</p>}
      {state.notifications.map(notification => (
        <button
          key={notification.id}
          onClick={() => setState({ pressedNotification: notification })}
        >
          {notification.title}
          <p className="hint">{notification.body}</p>
        </button>
      ))}
    </Panel>
  );
}
