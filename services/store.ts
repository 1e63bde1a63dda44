export interface ReadableStore<State> {
  getState(): State;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
}

export interface Store<State> extends ReadableStore<State> {
  setState(patch: Partial<State>): void;
}

/** Holds state that changes outside React. Components read it through `useStore`. */
export function createStore<State extends object>(
  initialState: State,
): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(patch) {
      state = {...state, ...patch};
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
