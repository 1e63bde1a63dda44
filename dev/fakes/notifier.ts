import type {Notifier} from '../../services/interfaces';
import {recordSystemCall, type FakeDevice} from './device-state';

export function createFakeNotifier(device: FakeDevice): Notifier {
  return {
    getPermission: async () => device.getState().notificationPermission,
    requestPermission: async () =>
      recordSystemCall(device, 'Request notification permission'),
    openPermissionSettings: async () =>
      recordSystemCall(device, 'Open notification settings'),
    async scheduleLocal(at, text) {
      const {notifications} = device.getState();
      const id = String(notifications.length);
      device.setState({
        notifications: [
          ...notifications,
          {id, at: at.toISOString(), text, isCancelled: false},
        ],
      });
      return id;
    },
    async cancel(id) {
      const {notifications} = device.getState();
      device.setState({
        notifications: notifications.map(item =>
          item.id === id ? {...item, isCancelled: true} : item,
        ),
      });
    },
  };
}
