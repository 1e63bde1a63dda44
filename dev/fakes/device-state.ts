import type {EntitlementClaim, Position, Workout} from '../../models';
import type {
  HealthPermission,
  LocationFailure,
  NotificationPermission,
  WidgetSnapshot,
} from '../../services/interfaces';
import type {Store} from '../../services/store';

/** The controls and recordings of every fake on one simulated phone. */
export interface DeviceState {
  network: 'online' | 'offline' | 'hanging' | 'droppingResponses';
  clockOffsetMs: number;
  /** Empty to follow the browser. */
  languageTag: string;
  storageMode: 'working' | 'failingWrites' | 'failingReads';
  token: string | null;
  hasMapKey: boolean;

  healthPermission: HealthPermission;
  healthMode: 'working' | 'failing';
  workoutsByKey: Record<string, Workout>;

  locationMode: 'available' | LocationFailure;
  position: Position;

  notificationPermission: NotificationPermission;
  notifications: {id: string; at: string; text: string; isCancelled: boolean}[];

  billingMode: 'accepting' | 'refusing' | 'emptyRestore' | 'production';
  subscription: (EntitlementClaim & {isRenewing: boolean}) | null;

  widgetSnapshot: WidgetSnapshot | null;
  /** Haptics, shares, opened URLs and opened settings, oldest first. */
  systemCalls: string[];
}

export type FakeDevice = Store<DeviceState>;

export const INITIAL_DEVICE_STATE: DeviceState = {
  network: 'online',
  clockOffsetMs: 0,
  languageTag: '',
  storageMode: 'working',
  token: null,
  hasMapKey: true,
  healthPermission: 'undetermined',
  healthMode: 'working',
  workoutsByKey: {},
  locationMode: 'available',
  // Oslo Central Station.
  position: {lat: 59.9111, lon: 10.7528},
  notificationPermission: 'granted',
  notifications: [],
  billingMode: 'accepting',
  subscription: null,
  widgetSnapshot: null,
  systemCalls: [],
};

export function recordSystemCall(
  device: FakeDevice,
  description: string,
): void {
  device.setState({
    systemCalls: [...device.getState().systemCalls, description],
  });
}

export function getDeviceTime(device: FakeDevice): number {
  return Date.now() + device.getState().clockOffsetMs;
}
