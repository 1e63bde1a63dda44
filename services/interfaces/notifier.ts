/** `inexact`: notifications are allowed, but Android may deliver them late. */
export type NotificationPermission = 'granted' | 'inexact' | 'denied';

export interface Notifier {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  /** Returns the id for `cancel`. A time in the past notifies immediately. */
  scheduleLocal(at: Date, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
}
