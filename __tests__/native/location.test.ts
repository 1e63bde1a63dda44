import {createLocationProvider} from '../../services/native/location';

test.each([
  ['granted', 'granted'],
  ['restricted', 'denied'],
  ['disabled', 'disabled'],
])('iOS authorization %s is %s', async (result, expectedPermission) => {
  expect(
    await createLocationProvider(
      {requestAuthorization: async () => result},
      null,
    ).requestPermission(),
  ).toBe(expectedPermission);
});

test.each([
  ['granted', 'granted'],
  ['never_ask_again', 'denied'],
])(
  'Android coarse location %s is %s',
  async (coarseResult, expectedPermission) => {
    const androidPermissions = {
      requestMultiple: async ([coarse, fine]) => ({
        [coarse]: coarseResult,
        [fine]: 'denied',
      }),
    };
    expect(
      await createLocationProvider({}, androidPermissions).requestPermission(),
    ).toBe(expectedPermission);
  },
);

test('a position request has a timeout and a maximum age', async () => {
  const getCurrentPosition = jest.fn(onSuccess =>
    onSuccess({coords: {latitude: 59, longitude: 10}}),
  );
  expect(
    await createLocationProvider({getCurrentPosition}, null).getPosition(),
  ).toEqual({position: {lat: 59, lon: 10}});
  expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({
    timeout: 15_000,
    maximumAge: 300_000,
  });
});

test.each([
  [1, 'denied'],
  [3, 'timeout'],
  [5, 'disabled'],
  [4, 'unavailable'],
])('error code %i is %s', async (code, failure) => {
  const geolocation = {getCurrentPosition: (_, onError) => onError({code})};
  expect(await createLocationProvider(geolocation, null).getPosition()).toEqual(
    {failure},
  );
});

test('error code 2 means disabled location only on Android', async () => {
  const geolocation = {getCurrentPosition: (_, onError) => onError({code: 2})};
  expect(await createLocationProvider(geolocation, {}).getPosition()).toEqual({
    failure: 'disabled',
  });
  expect(await createLocationProvider(geolocation, null).getPosition()).toEqual(
    {failure: 'unavailable'},
  );
});
