import type * as Zustand from "zustand";

const zustand = jest.requireActual<typeof Zustand>("zustand");
const stores: Zustand.StoreApi<unknown>[] = [];

function createTrackedStore(initializer: Zustand.StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

/** zustand's `create`, in its direct and curried forms, recording each store. */
export function create(initializer?: Zustand.StateCreator<unknown>) {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export function resetStores() {
  for (const store of stores) {
    store.setState(store.getInitialState(), true);
  }
}
