import { startActivityAsync } from 'expo-intent-launcher';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { Linking, Platform } from 'react-native';

import { nativeSecureStore } from './nativeSecureStore';
import { openNativeMailApp } from './openNativeMailApp';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('keeps a secret on this device only', async () => {
  await nativeSecureStore.setItem('key', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('opens the inbox by the platform’s own means', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');

  await openNativeMailApp();

  const categories = jest
    .mocked(startActivityAsync)
    .mock.calls.map(([, params]) => params?.category);
  expect([...openUrl.mock.calls.flat(), ...categories]).toEqual([
    Platform.select({ ios: 'message://', android: 'android.intent.category.APP_EMAIL' }),
  ]);
});
