import type { Notifications } from '../../src/device/notifications';
import { subscribeToValue } from '../../src/utils/subscribeToValue';
import { recordActivity, type SimulatedPhone } from './simulatedPhone';

function removeNotification(phone: SimulatedPhone, id: string): void {
  phone.setState(state => ({
    notifications: state.notifications.filter(
      notification => notification.id !== id,
    ),
  }));
}

export function createNotifications(phone: SimulatedPhone): Notifications {
  return {
    async showNotification(notification) {
      if (phone.getState().permissions.notifications === 'granted') {
        removeNotification(phone, notification.id);
        phone.setState(state => ({
          notifications: [notification, ...state.notifications],
        }));
        recordActivity(phone, 'Notified', notification.title);
      }
    },
    cancelNotification: async id => removeNotification(phone, id),
    cancelAllNotifications: async () => phone.setState({ notifications: [] }),
    subscribeToPresses: listener =>
      subscribeToValue(
        phone,
        state => state.pressedNotification,
        notification => {
          if (notification) {
            phone.setState({ pressedNotification: null, isForeground: true });
            removeNotification(phone, notification.id);
            listener(notification.destination);
          }
        },
      ),
  };
}
