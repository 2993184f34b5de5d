import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { StateStorage } from 'zustand/middleware';

const RETRY_DELAY_MS = 10_000;

/** The latest value of each key, from the start of its write until that write succeeds. */
const unsavedValues = new Map<string, string>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export const useStorageStatusStore = create(() => ({ hasFailedWrite: false }));

async function saveValue(key: string, value: string): Promise<void> {
  unsavedValues.set(key, value);
  try {
    await AsyncStorage.setItem(key, value);
    if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    if (unsavedValues.size === 0) useStorageStatusStore.setState({ hasFailedWrite: false });
  } catch {
    useStorageStatusStore.setState({ hasFailedWrite: true });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(retryFailedWrites, RETRY_DELAY_MS);
  }
}

export function retryFailedWrites() {
  unsavedValues.forEach((value, key) => void saveValue(key, value));
}

/** AsyncStorage that reports a failed write, such as on a full disk, and repeats it. */
export const deviceStorage: StateStorage = {
  getItem: (key) => unsavedValues.get(key) ?? AsyncStorage.getItem(key),
  setItem: saveValue,
  removeItem: (key) => AsyncStorage.removeItem(key),
};
