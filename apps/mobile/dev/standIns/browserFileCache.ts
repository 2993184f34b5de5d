import type { FileCache } from '../../src/platform/adapters';

// sessionStorage has its own quota, so forecasts cannot crowd out the places in localStorage.
export const browserFileCache: FileCache = {
  read: (name) => sessionStorage.getItem(name),
  write: (name, text) => sessionStorage.setItem(name, text),
  remove: (name) => sessionStorage.removeItem(name),
  listNames: () => Object.keys(sessionStorage).filter((name) => name.endsWith('.json')),
};
