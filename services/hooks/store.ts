import {useSyncExternalStore} from 'react';
import type {ReadableStore} from '../store';

export function useStore<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Renders again only when `field` changes. */
export function useStoreField<State, Field extends keyof State>(
  store: ReadableStore<State>,
  field: Field,
): State[Field] {
  return useSyncExternalStore(store.subscribe, () => store.getState()[field]);
}
