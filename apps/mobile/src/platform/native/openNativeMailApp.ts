import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

/** Opens the inbox; a `mailto:` URL would start a new message instead. */
export async function openNativeMailApp(): Promise<void> {
  if (Platform.OS === 'android') {
    await startActivityAsync('android.intent.action.MAIN', {
      category: 'android.intent.category.APP_EMAIL',
      flags: FLAG_ACTIVITY_NEW_TASK,
    });
  } else {
    await Linking.openURL('message://');
  }
}
