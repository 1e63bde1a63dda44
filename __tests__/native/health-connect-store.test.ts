import {TurboModuleRegistry} from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import {createWorkout} from '../../models';
import {InvalidWorkoutError} from '../../services/interfaces';
import {createHealthConnectStore} from '../../services/native/health-connect-store';
import {createDip} from '../support/records';

// The library's own JavaScript runs, above a mock of its native module.
jest.mock('react-native', () => {
  const nativeModule = {};
  return {
    NativeModules: {HealthConnect: nativeModule},
    TurboModuleRegistry: {
      get: () => nativeModule,
      getEnforcing: () => nativeModule,
    },
    Platform: {
      OS: 'android',
      select: options => options.android ?? options.default,
    },
  };
});

const WRITE_PERMISSION = {accessType: 'write', recordType: 'ExerciseSession'};
const nativeModule = TurboModuleRegistry.get('HealthConnect');
const store = createHealthConnectStore(HealthConnect);
const workout = createWorkout(createDip('2026-07-01T07:00'), 0);

beforeEach(() => {
  Object.assign(nativeModule, {
    getSdkStatus: jest.fn().mockResolvedValue(3),
    initialize: jest.fn().mockResolvedValue(true),
    getGrantedPermissions: jest.fn().mockResolvedValue([]),
    requestPermission: jest.fn().mockResolvedValue([]),
    insertRecords: jest.fn().mockResolvedValue(['native-id']),
    deleteRecordsByUuids: jest.fn().mockResolvedValue(),
  });
});

test.each([1, 2])(
  'SDK status %i is unavailable, and shows no prompt',
  async sdkStatus => {
    nativeModule.getSdkStatus.mockResolvedValue(sdkStatus);
    expect(await store.requestPermission()).toBe('unavailable');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  },
);

test.each([
  [
    [
      {accessType: 'write', recordType: 'CyclingPedalingCadence'},
      WRITE_PERMISSION,
    ],
    'granted',
  ],
  [[{accessType: 'read', recordType: 'ExerciseSession'}], 'denied'],
])(
  'the granted list %j after a prompt gives %s',
  async (permissions, expectedPermission) => {
    nativeModule.getGrantedPermissions
      .mockResolvedValueOnce([])
      .mockResolvedValue(permissions);
    expect(await store.requestPermission()).toBe(expectedPermission);
    expect(nativeModule.initialize).toHaveBeenCalled();
    expect(nativeModule.requestPermission.mock.calls[0][0]).toEqual([
      WRITE_PERMISSION,
    ]);
  },
);

test('a workout is an open-water session with a client id, by which it is deleted', async () => {
  await store.saveWorkout(workout);
  await store.deleteWorkout(workout.key);
  expect(nativeModule.insertRecords.mock.calls[0][0]).toMatchObject([
    {
      recordType: 'ExerciseSession',
      exerciseType: 73,
      startTime: '2026-07-01T05:00:00.000Z',
      endTime: '2026-07-01T05:02:00.000Z',
      startZoneOffset: {totalSeconds: 7200},
      metadata: {
        clientRecordId: workout.key,
        clientRecordVersion: workout.version,
      },
    },
  ]);
  expect(nativeModule.deleteRecordsByUuids).toHaveBeenCalledWith(
    'ExerciseSession',
    [],
    [workout.key],
  );
});

test.each([
  ['ARGUMENT_VALIDATION_ERROR', true],
  ['IO_EXCEPTION', false],
  ['RATE_LIMIT_EXCEEDED', false],
])('%s is permanent: %s', async (code, isPermanent) => {
  nativeModule.insertRecords.mockRejectedValue({code, message: 'Failed'});
  const error = await store.saveWorkout(workout).catch(rejection => rejection);
  expect([error.message, error instanceof InvalidWorkoutError]).toEqual([
    'Failed',
    isPermanent,
  ]);
});
