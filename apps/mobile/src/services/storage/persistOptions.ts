import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import { deviceStorage } from './deviceStorage';

/** Stores are read together by `loadStores`, before the first screen renders. */
export function createPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return {
    name: `sandglass.${name}`,
    version,
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  };
}
