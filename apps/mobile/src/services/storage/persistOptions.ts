import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import { deviceStorage } from './deviceStorage';

/** Stores are read together by `loadStores`, before the first screen renders. */
export function createPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return {
    name: `sandglass.${name}`,
    version,
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
    // Without `migrate`, zustand discards the state of another version and later overwrites it.
    migrate(_state, storedVersion) {
      throw new Error(`The store ${name} has no migration from version ${storedVersion}`);
    },
  };
}
