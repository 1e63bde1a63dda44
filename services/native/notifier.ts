import type * as NotifyKit from 'react-native-notify-kit';
import type {NotificationPermission, Notifier} from '../interfaces';

const CHANNEL_ID = 'check-in';
/** The library rejects a trigger that is not in the future when it is validated. */
const MIN_TRIGGER_DELAY_MS = 2000;

export function createNotifier(
  library: typeof NotifyKit,
  title: string,
  openSystemSettings: () => Promise<void>,
): Notifier {
  const client = library.default;

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus, android} =
      await client.getNotificationSettings();
    if (
      authorizationStatus < library.AuthorizationStatus.AUTHORIZED ||
      (await client.isChannelBlocked(CHANNEL_ID))
    ) {
      return 'denied';
    }
    return android.alarm === library.AndroidNotificationSetting.DISABLED
      ? 'inexact'
      : 'granted';
  }

  return {
    getPermission,
    async requestPermission() {
      await client.requestPermission();
    },
    async openPermissionSettings() {
      await ((await getPermission()) === 'inexact'
        ? client.openAlarmPermissionSettings()
        : openSystemSettings());
    },
    async scheduleLocal(at, text) {
      await client.createChannel({
        id: CHANNEL_ID,
        name: title,
        importance: library.AndroidImportance.HIGH,
        sound: 'default',
      });
      const notification: NotifyKit.Notification = {
        title,
        body: text,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_logo',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default', interruptionLevel: 'timeSensitive'},
      };
      if (at.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) {
        return client.displayNotification(notification);
      }
      return client.createTriggerNotification(notification, {
        type: library.TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        // Without the exact alarm permission, the library schedules an inexact alarm.
        alarmManager: {type: library.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
      });
    },
    cancel: id => client.cancelNotification(id),
  };
}
