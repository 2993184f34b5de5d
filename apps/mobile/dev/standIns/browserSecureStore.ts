import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStore } from '../../src/platform/adapters';

/** A browser has no keychain; its AsyncStorage is localStorage. */
export const browserSecureStore: SecureStore = AsyncStorage;
