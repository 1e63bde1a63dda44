/**
 * Rows under the keys `<keyPrefix>/<shard index>/<generation>`. Sharding keeps each value far below
 * the 2 MB that Android can read. An unreadable value is never overwritten: its shard continues in
 * the next generation, and the generations merge if it becomes readable again.
 */
import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../interfaces';
import {createStore, type ReadableStore} from '../store';
import {decodeValue, encodeValue, type StorageFormat} from './format';

/** Part of the stored format, with `getShardIndex`. */
const SHARD_COUNT = 64;

interface TableState<Row> {
  status: 'loading' | 'ready' | 'failed';
  rows: readonly Row[];
  unreadableKeys: readonly string[];
}

export interface ShardedTable<Row> extends ReadableStore<TableState<Row>> {
  getRow(id: string): Row | undefined;
  /** Reads the table unless it is ready. The two mutations call it first. */
  loadRows(): Promise<void>;
  /** `computeRows` runs exclusively. Its rows enter the state only after they are stored. */
  upsertRows(computeRows: () => Row[]): Promise<void>;
  removeRows(shouldRemove: (row: Row) => boolean): Promise<void>;
}

interface TableOptions<Row> {
  storage: KeyValueStorage;
  keyPrefix: string;
  format: StorageFormat<Row[]>;
  /** Selects between the copies of a row in an earlier and a later generation. */
  mergeRows(earlier: Row | undefined, later: Row): Row;
}

interface Shard<Row> {
  generation: number;
  rowsById: Map<string, Row>;
}

function getShardIndex(uuid: string): number {
  return parseInt(uuid.slice(-2), 16) % SHARD_COUNT;
}

async function readShards<Row extends {id: string}>({
  storage,
  keyPrefix,
  format,
  mergeRows,
}: TableOptions<Row>) {
  const shards = new Map<number, Shard<Row>>();
  const unreadableKeys: string[] = [];
  const locations = (await storage.getAllKeys())
    .filter(key => key.startsWith(`${keyPrefix}/`))
    .map(key => {
      const [shardIndex = 0, generation = 0] = key
        .split('/')
        .slice(-2)
        .map(Number);
      return {key, shardIndex, generation};
    })
    .sort((left, right) => left.generation - right.generation);

  // One value at a time, so that parsing a large table never blocks a frame for long.
  for (const {key, shardIndex, generation} of locations) {
    const rowsById = shards.get(shardIndex)?.rowsById ?? new Map<string, Row>();
    try {
      for (const row of decodeValue(
        format,
        (await storage.getItem(key)) ?? '',
      )) {
        rowsById.set(row.id, mergeRows(rowsById.get(row.id), row));
      }
      shards.set(shardIndex, {generation, rowsById});
    } catch {
      unreadableKeys.push(key);
      shards.set(shardIndex, {generation: generation + 1, rowsById});
    }
  }
  return {shards, unreadableKeys};
}

export function createShardedTable<Row extends {id: string}>(
  options: TableOptions<Row>,
): ShardedTable<Row> {
  const {storage, keyPrefix, format} = options;
  const {getState, setState, subscribe} = createStore<TableState<Row>>({
    status: 'loading',
    rows: [],
    unreadableKeys: [],
  });
  const mutex = new Mutex();
  let shards = new Map<number, Shard<Row>>();

  function listRows(): Row[] {
    return ([] as Row[]).concat(
      ...Array.from(shards.values(), shard =>
        Array.from(shard.rowsById.values()),
      ),
    );
  }

  async function loadUnlessReady(): Promise<void> {
    if (getState().status === 'ready') {
      return;
    }
    try {
      const result = await readShards(options);
      shards = result.shards;
      setState({
        status: 'ready',
        rows: listRows(),
        unreadableKeys: result.unreadableKeys,
      });
    } catch (error) {
      setState({status: 'failed'});
      throw error;
    }
  }

  function commitChanges(
    selectRows: () => Row[],
    applyChange: (rowsById: Map<string, Row>, row: Row) => void,
  ) {
    return mutex.runExclusive(async () => {
      await loadUnlessReady();
      const changedShards = new Map<number, Shard<Row>>();
      for (const row of selectRows()) {
        const shardIndex = getShardIndex(row.id);
        const storedShard = shards.get(shardIndex);
        const shard = changedShards.get(shardIndex) ?? {
          generation: storedShard?.generation ?? 0,
          rowsById: new Map(storedShard?.rowsById),
        };
        applyChange(shard.rowsById, row);
        changedShards.set(shardIndex, shard);
      }
      if (changedShards.size === 0) {
        return;
      }
      await storage.setMany(
        Object.fromEntries(
          Array.from(changedShards, ([shardIndex, {generation, rowsById}]) => [
            `${keyPrefix}/${shardIndex}/${generation}`,
            encodeValue(format, [...rowsById.values()]),
          ]),
        ),
      );
      changedShards.forEach((shard, shardIndex) =>
        shards.set(shardIndex, shard),
      );
      setState({rows: listRows()});
    });
  }

  return {
    getState,
    subscribe,
    getRow: id => shards.get(getShardIndex(id))?.rowsById.get(id),
    loadRows: () => mutex.runExclusive(loadUnlessReady),
    upsertRows: computeRows =>
      commitChanges(computeRows, (rowsById, row) => rowsById.set(row.id, row)),
    removeRows: shouldRemove =>
      commitChanges(
        () => getState().rows.filter(shouldRemove),
        (rowsById, row) => rowsById.delete(row.id),
      ),
  };
}
