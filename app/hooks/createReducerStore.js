import { createStore } from "zustand";

/**
 * A reducer outside React. Unlike useReducer, it updates synchronously, so a second tap in the
 * same frame sees the effect of the first, and components subscribe to single fields.
 */
export function createReducerStore(reduce, initialState) {
  const store = createStore(() => initialState);
  return { store, dispatch: (action) => store.setState((state) => reduce(state, action), true) };
}
