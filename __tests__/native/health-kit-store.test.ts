import {readFileSync} from 'node:fs';
import {createWorkout} from '../../models';
import {InvalidWorkoutError} from '../../services/interfaces';
import {createHealthKitStore} from '../../services/native/health-kit-store';
import {createDip} from '../support/records';

const workout = createWorkout(createDip('2027-01-06T07:00'), 0);

function createHealthKit({
  isAvailable = true,
  statusAfterPrompt = 2,
  error = null,
} = {}) {
  let status = 0;
  return {
    isAvailable: callback => callback(null, isAvailable),
    getAuthStatus: jest.fn((_, callback) =>
      callback(null, {permissions: {read: [], write: [status]}}),
    ),
    initHealthKit: jest.fn((_, callback) => {
      status = statusAfterPrompt;
      callback(null, true);
    }),
    saveWorkout: jest.fn((_, callback) => callback(error, 'native-uuid')),
    deleteWorkout: jest.fn((_, callback) => callback(error, 0)),
  };
}

function readNativeSource(suffix) {
  return readFileSync(
    require.resolve(
      `react-native-health/RCTAppleHealthKit/RCTAppleHealthKit${suffix}`,
    ),
    'utf8',
  );
}

test.each([
  [{}, 'granted'],
  [{statusAfterPrompt: 1}, 'denied'],
  [{isAvailable: false}, 'unavailable'],
])('a request with %j gives %s', async (options, expectedPermission) => {
  expect(
    await createHealthKitStore(createHealthKit(options)).requestPermission(),
  ).toBe(expectedPermission);
});

test('checking the permission names only Workout, and does not prompt', async () => {
  const healthKit = createHealthKit();
  expect(await createHealthKitStore(healthKit).getPermission()).toBe(
    'undetermined',
  );
  expect(healthKit.getAuthStatus.mock.calls[0][0]).toEqual({
    permissions: {read: [], write: ['Workout']},
  });
  expect(healthKit.initHealthKit).not.toHaveBeenCalled();
});

test('saving and deleting pass only options that the patched native code reads', async () => {
  const healthKit = createHealthKit();
  await createHealthKitStore(healthKit).updateWorkout(workout);
  await createHealthKitStore(healthKit).deleteWorkout(workout.key);
  const [[saveOptions]] = healthKit.saveWorkout.mock.calls;
  expect(saveOptions).toEqual({
    type: 'Swimming',
    isOpenWater: true,
    startDate: '2027-01-06T06:00:00.000Z',
    endDate: '2027-01-06T06:02:00.000Z',
    syncIdentifier: workout.key,
    syncVersion: workout.version,
  });
  expect(healthKit.deleteWorkout.mock.calls[0][0]).toEqual({
    syncIdentifier: workout.key,
  });
  Object.keys(saveOptions).forEach(name =>
    expect(readNativeSource('+Methods_Workout.m')).toContain(`key:@"${name}"`),
  );
  expect(readNativeSource('.m')).toContain('RCT_EXPORT_METHOD(deleteWorkout:');
  expect(readNativeSource('.m')).not.toContain('setBridge:');
});

test.each([
  [3, true],
  [6, false],
  [undefined, false],
])('HealthKit error code %s is permanent: %s', async (code, isPermanent) => {
  const store = createHealthKitStore(
    createHealthKit({error: {message: 'Failed', code}}),
  );
  const error = await store.saveWorkout(workout).catch(rejection => rejection);
  expect([error.message, error instanceof InvalidWorkoutError]).toEqual([
    'Failed',
    isPermanent,
  ]);
});
