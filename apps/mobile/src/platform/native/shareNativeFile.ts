import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '../fileSharing';

export async function shareNativeFile({ name, text, mimeType, uniformTypeId }: SharedFile) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeId });
}
