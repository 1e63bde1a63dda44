import {systemClock} from '../../models';
import {createLocalLog} from '../../services/log/local-log';
import {decodeValue, encodeValue} from '../../services/storage/format';
import {createMemoryStorage} from '../support/device';
import {createArray, createDip} from '../support/records';

const openLog = storage =>
  createLocalLog({storage, clock: systemClock}, 'user', () => {});
const createSameShardDip = index =>
  createDip(undefined, {id: `0000000${index}-0000-4000-8000-000000000000`});
const rejectCall = () => Promise.reject(new Error('I/O error'));

async function readDipTable(storage) {
  const {dips} = openLog(storage);
  await dips.loadRows();
  return dips.getState();
}

test('concurrent saves all survive a restart, and repeated saves of one id are one dip', async () => {
  const storage = createMemoryStorage();
  const log = openLog(storage);
  const dips = createArray(200, () => createDip());
  await Promise.all([...dips, ...dips].map(log.saveDip));
  expect((await readDipTable(storage)).rows).toHaveLength(200);
});

test('10,000 dips stay far below Android’s 2 MB per value', async () => {
  const storage = createMemoryStorage();
  await openLog(storage).dips.upsertRows(() =>
    createArray(10_000, () => createDip()),
  );
  expect(
    Math.max(...[...storage.values.values()].map(value => value.length)),
  ).toBeLessThan(100_000);
});

test('a failed write rejects, and leaves the log unchanged', async () => {
  const log = openLog({...createMemoryStorage(), setMany: rejectCall});
  await expect(log.saveDip(createDip())).rejects.toThrow('I/O error');
  expect(log.dips.getState().rows).toEqual([]);
});

test('a failed key listing is no empty log, and permits no write', async () => {
  const storage = {...createMemoryStorage(), getAllKeys: rejectCall};
  const log = openLog(storage);
  await expect(log.saveDip(createDip())).rejects.toThrow('I/O error');
  expect([log.dips.getState().status, storage.values.size]).toEqual([
    'failed',
    0,
  ]);
});

test.each([
  '{"version":1,"data":[{',
  '{"version":2,"data":[]}',
  '{"version":1,"data":[7]}',
])(
  'the unreadable shard %s is reported and kept, blocks no save, and merges once it is readable',
  async unreadableValue => {
    const storage = createMemoryStorage();
    await openLog(storage).saveDip(createSameShardDip(1));
    const [[key, readableValue]] = storage.values;
    storage.values.set(key, unreadableValue);

    await openLog(storage).saveDip(createSameShardDip(2));
    expect(storage.values.get(key)).toBe(unreadableValue);
    expect(await readDipTable(storage)).toMatchObject({
      unreadableKeys: [key],
      rows: [{id: createSameShardDip(2).id}],
    });

    storage.values.set(key, readableValue);
    expect((await readDipTable(storage)).rows).toHaveLength(2);
  },
);

test('a value passes through each upgrade after its version', () => {
  const upgrades = [text => `${text} 2`, text => `${text} 3`];
  const createFormat = version => ({
    upgrades: upgrades.slice(0, version - 1),
    parseData: String,
  });
  expect(
    [1, 2, 3].map(version =>
      decodeValue(createFormat(3), encodeValue(createFormat(version), 'v')),
    ),
  ).toEqual(['v 2 3', 'v 3', 'v']);
});
