import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../interfaces';
import {createStore, type ReadableStore} from '../store';
import {decodeValue, encodeValue, type StorageFormat} from './format';

export interface StoredDocument<State> extends ReadableStore<State> {
  /** Stores the current state. Resolves false when the write fails. */
  writeState(): Promise<boolean>;
  /** Updates the state synchronously, then calls `writeState`. */
  saveState(patch: Partial<State>): Promise<boolean>;
}

/**
 * Opens a small value that the app can recreate, so a corrupt one opens as `defaultState`.
 * A failed read rejects. Irreplaceable records belong in a sharded table.
 */
export async function openDocument<State extends object>(
  storage: KeyValueStorage,
  key: string,
  format: StorageFormat<State>,
  defaultState: NoInfer<State>,
): Promise<StoredDocument<State>> {
  function decodeState(text: string | null): State {
    try {
      return text === null ? defaultState : decodeValue(format, text);
    } catch {
      return defaultState;
    }
  }

  const {getState, setState, subscribe} = createStore(
    decodeState(await storage.getItem(key)),
  );
  const writeMutex = new Mutex();

  function writeState(): Promise<boolean> {
    return writeMutex
      .runExclusive(() =>
        storage.setMany({[key]: encodeValue(format, getState())}),
      )
      .then(
        () => true,
        () => false,
      );
  }

  return {
    getState,
    subscribe,
    writeState,
    saveState(patch) {
      setState(patch);
      return writeState();
    },
  };
}
