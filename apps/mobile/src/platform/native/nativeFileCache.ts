import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '../adapters';

// Not the cache directory, which the system may empty just before an offline day at the beach.
const directory = new Directory(Paths.document, 'forecasts');

export const nativeFileCache: FileCache = {
  read(name) {
    const file = new File(directory, name);
    return file.exists ? file.textSync() : null;
  },
  write(name, text) {
    directory.create({ idempotent: true });
    new File(directory, name).write(text);
  },
  remove(name) {
    new File(directory, name).delete();
  },
  listNames() {
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
