/**
 * Playwright starts its own API and preview, on ports apart from those of `npm run dev`. With
 * E2E_USE_DEV_SERVERS=1 it uses the running `npm run dev` instead, which saves the export.
 */
export const usesDevServers = process.env.E2E_USE_DEV_SERVERS === '1';

export const ports = usesDevServers
  ? { api: 3000, preview: 8082, inbox: 1080, smtp: 1025 }
  : { api: 3900, preview: 8982, inbox: 1980, smtp: 1925 };

export const apiUrl = `http://localhost:${ports.api}`;
export const previewUrl = `http://localhost:${ports.preview}`;
export const inboxUrl = `http://127.0.0.1:${ports.inbox}`;
