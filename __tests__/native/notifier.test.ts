import {createNotifier} from '../../services/native/notifier';

function createLibrary(settings, isChannelBlocked = false) {
  return {
    AlarmType: {SET_EXACT_AND_ALLOW_WHILE_IDLE: 3},
    AndroidImportance: {HIGH: 4},
    AndroidNotificationSetting: {DISABLED: 0},
    AuthorizationStatus: {AUTHORIZED: 1},
    TriggerType: {TIMESTAMP: 0},
    default: {
      getNotificationSettings: async () => settings,
      isChannelBlocked: async () => isChannelBlocked,
      createChannel: jest.fn(),
      displayNotification: async () => 'immediate-id',
      createTriggerNotification: jest.fn(async () => 'trigger-id'),
    },
  };
}

test.each([
  [1, 1, 'granted'],
  [1, 0, 'inexact'],
  [0, 1, 'denied'],
  [-1, 1, 'denied'],
])(
  'authorization %i with alarm setting %i is %s',
  async (authorizationStatus, alarm, expectedPermission) => {
    expect(
      await createNotifier(
        createLibrary({authorizationStatus, android: {alarm}}),
      ).getPermission(),
    ).toBe(expectedPermission);
  },
);

test('a blocked Android channel is a denial', async () => {
  const library = createLibrary(
    {authorizationStatus: 1, android: {alarm: 1}},
    true,
  );
  expect(await createNotifier(library).getPermission()).toBe('denied');
});

test('a future reminder uses an exact alarm on its channel, and a due one is displayed', async () => {
  const library = createLibrary();
  const notifier = createNotifier(library, 'Title');
  const timestamp = Date.now() + 60_000;
  expect(await notifier.scheduleLocal(new Date(timestamp), 'Text')).toBe(
    'trigger-id',
  );
  expect(await notifier.scheduleLocal(new Date(), 'Text')).toBe('immediate-id');
  const [[{id: channelId}]] = library.default.createChannel.mock.calls;
  expect(library.default.createTriggerNotification.mock.calls).toMatchObject([
    [
      {body: 'Text', android: {channelId}},
      {timestamp, alarmManager: {type: 3}},
    ],
  ]);
});
