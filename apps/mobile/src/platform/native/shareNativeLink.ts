import { Platform, Share } from 'react-native';

import type { SharedLink } from '../linkSharing';

export async function shareNativeLink({ message, url }: SharedLink): Promise<void> {
  // Android ignores `url`; iOS needs it for the link preview.
  await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` });
}
