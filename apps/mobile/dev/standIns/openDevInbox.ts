const INBOX_URL = 'http://localhost:1080';

/** The dev server's inbox stands in for the phone's mail app. */
export function openDevInbox(): Promise<void> {
  window.open(INBOX_URL);
  return Promise.resolve();
}
