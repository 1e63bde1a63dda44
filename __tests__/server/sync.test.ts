import {getErrorCode, startBackend} from '../support/backend';
import {
  createArray,
  createDip,
  createReading,
  createTimestamp,
} from '../support/records';

let account;

beforeEach(async () => {
  account = await (await startBackend()).createAccount();
});

const syncRecords = fields =>
  account.api.syncRecords({cursor: null, dips: [], readings: [], ...fields});

test('records return whole with the server’s userId, and a repeated push changes nothing', async () => {
  const dips = [
    createDip('2099-01-01', {
      spotId: 'unlisted-spot',
      waterTempC: 0,
      healthSampleId: 'key',
    }),
  ];
  const readings = [createReading('2027-01-07T07:00', -1.5)];
  const response = await syncRecords({dips, readings});
  const userId = account.user.id;
  expect(response).toEqual({
    cursor: '2',
    hasMore: false,
    remainingCount: 0,
    dips: [{...dips[0], userId}],
    readings: [{...readings[0], userId}],
    rejectedRecords: [],
  });
  expect(await syncRecords({cursor: response.cursor, dips, readings})).toEqual(
    response,
  );
  expect((await syncRecords({cursor: response.cursor})).dips).toEqual([]);
});

test.each([
  [
    'a later edit wins',
    {},
    {updatedAt: createTimestamp('2027-01-06T08:00')},
    true,
  ],
  [
    'an earlier edit loses',
    {},
    {updatedAt: '2027-01-06T07:30:00+02:00'},
    false,
  ],
  ['the stored row wins a tie between edits', {}, {}, false],
  ['a tombstone wins a tie', {}, {deleted: true}, true],
  ['a stored tombstone survives a tie', {deleted: true}, {}, false],
])('%s', async (_, storedFields, pushedFields, isPushedExpected) => {
  const dip = createDip('2027-01-06T07:00');
  const {cursor} = await syncRecords({dips: [{...dip, ...storedFields}]});
  const {dips} = await syncRecords({
    cursor,
    dips: [{...dip, sauna: true, ...pushedFields}],
  });
  expect(dips.map(row => row.sauna)).toEqual([isPushedExpected]);
});

test('invalid records are listed and block no other', async () => {
  const invalidDips = [
    {durationSec: 4},
    {durationSec: 3601},
    {waterTempC: 36},
    {startedAt: 'yesterday'},
    {id: 'x'},
  ].map(fields => createDip(undefined, fields));
  const validDip = createDip();
  const {dips, rejectedRecords} = await syncRecords({
    dips: [...invalidDips, null, validDip, validDip],
  });
  expect(dips.map(dip => dip.id)).toEqual([validDip.id]);
  expect(rejectedRecords.map(record => record.id)).toEqual([
    ...invalidDips.map(dip => dip.id),
    null,
  ]);
  expect(rejectedRecords[0].reason).toBe('durationSec: duration_out_of_range');
});

test('requests and pages hold at most 500 records', async () => {
  expect(
    await getErrorCode(
      syncRecords({dips: createArray(501, () => createDip())}),
    ),
  ).toBe('invalid_request');
  await syncRecords({dips: createArray(500, () => createDip())});
  const firstPage = await syncRecords({
    readings: createArray(100, () => createReading('2027-01-06', 1)),
  });
  expect([
    firstPage.dips.length,
    firstPage.readings.length,
    firstPage.hasMore,
  ]).toEqual([400, 100, true]);
  const lastPage = await syncRecords({cursor: firstPage.cursor});
  expect([lastPage.dips.length, lastPage.hasMore]).toEqual([100, false]);
});

test('a pull during concurrent pushes misses no commit', async () => {
  const pulledIds = [];
  let isPushing = true;
  const pushes = Promise.all(
    createArray(60, () => syncRecords({dips: [createDip()]})),
  ).finally(() => {
    isPushing = false;
  });
  let cursor = null;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isPushing;
    const page = await syncRecords({cursor});
    cursor = page.cursor;
    pulledIds.push(...page.dips.map(dip => dip.id));
  }
  await pushes;
  expect([pulledIds.length, new Set(pulledIds).size]).toEqual([60, 60]);
});
