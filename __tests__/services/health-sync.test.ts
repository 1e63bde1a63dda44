import {INITIAL_DEVICE_STATE} from '../../dev/fakes/device-state';
import {createFakeHealthStore} from '../../dev/fakes/health-store';
import {getWorkoutKey, MINUTE_MS, parseLocalTime} from '../../models';
import {openHealthSync} from '../../services/health/health-sync';
import {InvalidWorkoutError} from '../../services/interfaces';
import {createLocalLog} from '../../services/log/local-log';
import {createStore} from '../../services/store';
import {registerCleanup} from '../support/backend';
import {createMemoryStorage} from '../support/device';
import {createArray, createDip} from '../support/records';

function createPhone() {
  const device = createStore(INITIAL_DEVICE_STATE);
  const clock = {
    epochMs: parseLocalTime('2027-01-07T07:10'),
    getTime: () => clock.epochMs++,
  };
  const listDurations = () =>
    Object.values(device.getState().workoutsByKey).map(
      ({startedAt, endedAt}) =>
        (Date.parse(endedAt) - Date.parse(startedAt)) / 1000,
    );
  return {
    device,
    clock,
    listDurations,
    storage: createMemoryStorage(),
    healthStore: createFakeHealthStore(device),
  };
}

async function launchApp(phone, healthServices = phone) {
  const log = createLocalLog(phone, 'user', () => {});
  const healthSync = await openHealthSync(healthServices, 'user', log.dips);
  registerCleanup(healthSync.stopTask);
  const applyChange = change => change.then(healthSync.requestRun);
  return {log, healthSync, applyChange};
}

async function launchEnabledApp(phone) {
  const app = await launchApp(phone);
  await app.applyChange(app.healthSync.enableSync());
  return app;
}

test('a double save gives one workout, an edit updates it, a delete removes it and Undo restores it', async () => {
  const phone = createPhone();
  const {log, applyChange} = await launchEnabledApp(phone);
  const dip = createDip();
  await applyChange(Promise.all([log.saveDip(dip), log.saveDip(dip)]));
  expect(Object.keys(phone.device.getState().workoutsByKey)).toEqual([
    log.dips.getRow(dip.id).healthSampleId,
  ]);
  await applyChange(log.saveDip({...dip, durationSec: 180}));
  expect(phone.listDurations()).toEqual([180]);
  await applyChange(log.deleteDip(dip.id));
  expect(phone.listDurations()).toEqual([]);
  await applyChange(log.restoreDip(dip.id));
  expect(phone.listDurations()).toEqual([180]);
});

test('earlier dips are added only on request, and turning sync off leaves the workouts', async () => {
  const phone = createPhone();
  const {log, healthSync, applyChange} = await launchApp(phone);
  const dip = createDip();
  await log.saveDip(dip);
  await applyChange(healthSync.enableSync());
  expect([
    healthSync.status.getState().earlierCount,
    phone.listDurations(),
  ]).toEqual([1, []]);
  await healthSync.exportEarlierDips();
  await healthSync.disableSync();
  await applyChange(log.deleteDip(dip.id));
  expect(phone.listDurations()).toEqual([120]);
});

test('a workout that the user deleted in the health app is not rewritten for an unrelated edit', async () => {
  const phone = createPhone();
  const {log, applyChange} = await launchEnabledApp(phone);
  const dip = createDip();
  await applyChange(log.saveDip(dip));
  phone.device.setState({workoutsByKey: {}});
  await applyChange(log.saveDip({...dip, sauna: true}));
  expect(phone.listDurations()).toEqual([]);
});

test.each([
  ['denied', 'denied'],
  ['undetermined', 'on'],
])(
  'permission %s gives mode %s, and the next grant exports the missed dip',
  async (healthPermission, expectedMode) => {
    const phone = createPhone();
    const {log, healthSync, applyChange} = await launchEnabledApp(phone);
    phone.device.setState({healthPermission});
    await applyChange(log.saveDip(createDip()));
    expect([
      healthSync.settings.getState().mode,
      phone.listDurations(),
    ]).toEqual([expectedMode, []]);
    phone.device.setState({healthPermission: 'granted'});
    await applyChange(healthSync.enableSync());
    expect(phone.listDurations()).toEqual([120]);
  },
);

test('batches hold 50 workouts, and an invalid one fails alone until it is edited', async () => {
  const phone = createPhone();
  const {saveWorkout} = phone.healthStore;
  const saveValidWorkouts = jest.fn(async workouts => {
    if (workouts.some(workout => workout.startedAt.startsWith('1990'))) {
      throw new InvalidWorkoutError('Injected refusal');
    }
    await Promise.all(workouts.map(saveWorkout));
  });
  Object.assign(phone.healthStore, {
    saveWorkoutBatch: saveValidWorkouts,
    saveWorkout: workout => saveValidWorkouts([workout]),
  });
  const {log, healthSync, applyChange} = await launchEnabledApp(phone);
  const invalidDip = createDip('1990-06-01');
  await applyChange(
    Promise.all(
      [invalidDip, ...createArray(52, () => createDip())].map(log.saveDip),
    ),
  );
  await healthSync.requestRun();
  expect(
    saveValidWorkouts.mock.calls.map(([workouts]) => workouts.length),
  ).toEqual([50, 3, 1, 1, 1]);
  expect(healthSync.status.getState()).toMatchObject({
    writtenCount: 52,
    failedCount: 1,
    pendingCount: 0,
  });
  await applyChange(log.saveDip(createDip(undefined, {id: invalidDip.id})));
  expect(phone.listDurations()).toHaveLength(53);
});

test('a workout that is refused while its end is in the future is retried', async () => {
  const phone = createPhone();
  const {log, healthSync, applyChange} = await launchEnabledApp(phone);
  jest
    .spyOn(phone.healthStore, 'saveWorkout')
    .mockRejectedValueOnce(new InvalidWorkoutError('Injected refusal'));
  await applyChange(log.saveDip(createDip('2027-01-07T07:10')));
  phone.clock.epochMs += 3 * MINUTE_MS;
  await healthSync.requestRun();
  expect(phone.listDurations()).toEqual([120]);
});

/** Fails step `failingStep`, where each storage or health call has one step before its effect and one after. */
function injectFailure(phone, failingStep, isKill) {
  const injection = {stepCount: 0, isArmed: false};
  function runStep() {
    const stepIndex = injection.isArmed ? injection.stepCount++ : -1;
    // After a kill, no later step has any effect.
    if (isKill ? stepIndex >= failingStep : stepIndex === failingStep) {
      throw new Error(`Injected failure at step ${stepIndex}`);
    }
  }
  const wrapMethods = target =>
    Object.fromEntries(
      Object.keys(target).map(name => [
        name,
        async (...parameters) => {
          runStep();
          const result = await target[name](...parameters);
          runStep();
          return result;
        },
      ]),
    );
  return Object.assign(injection, {
    clock: phone.clock,
    storage: wrapMethods(phone.storage),
    healthStore: wrapMethods(phone.healthStore),
  });
}

test.each([
  ['an error', false],
  ['a kill', true],
])(
  '%s at any step still ends with exactly one workout per dip',
  async (_, isKill) => {
    let failingStep = 0;
    for (let hasFailed = true; hasFailed; failingStep++) {
      const phone = createPhone();
      await launchEnabledApp(phone);
      const injection = injectFailure(phone, failingStep, isKill);
      const {log, healthSync, applyChange} = await launchApp(phone, injection);
      const [editedDip, deletedDip, restoredDip] = createArray(3, () =>
        createDip(),
      );
      injection.isArmed = true;
      await applyChange(
        Promise.all([editedDip, deletedDip, restoredDip].map(log.saveDip)),
      );
      await applyChange(log.saveDip({...editedDip, durationSec: 180}));
      await applyChange(
        Promise.all([deletedDip.id, restoredDip.id].map(log.deleteDip)),
      );
      await applyChange(log.restoreDip(restoredDip.id));
      await healthSync.stopTask();
      hasFailed = injection.stepCount > failingStep;

      await (await launchApp(phone)).healthSync.requestRun();
      expect(Object.keys(phone.device.getState().workoutsByKey).sort()).toEqual(
        [editedDip.id, restoredDip.id].map(getWorkoutKey).sort(),
      );
      expect(phone.listDurations().sort()).toEqual([120, 180]);
    }
    expect(failingStep).toBeGreaterThan(40);
  },
);
