import type { Destination } from '../models/destination';
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  channel: 'alert' | 'sos';
  /** Plain text, as is `body`. */
  title: string;
  body: string;
  destination: Destination;
}

export interface Notifications {
  /** Does nothing without the notification permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Includes the press that launched the app. */
  subscribeToPresses(listener: (destination: Destination) => void): Unsubscribe;
}
