import { z } from 'zod';

import type { SecureStore } from '../../platform/adapters';
import { ApiError } from '../api/apiErrors';
import { useRecordStore } from '../storage/recordStore';
import { useSessionStore } from './sessionStore';

const SESSION_KEY = 'sandglass.session';

const storedSessionSchema = z.object({ userId: z.string(), sessionToken: z.string() });
type StoredSession = z.infer<typeof storedSessionSchema>;

// The keychain can fail. The session then lasts until the app exits, and the next launch asks for
// sign-in with all records kept, so none of these three functions rejects.

async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  try {
    const text = await secureStore.getItem(SESSION_KEY);
    return text === null ? null : storedSessionSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function writeStoredSession(
  secureStore: SecureStore,
  session: StoredSession,
): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session)).catch(() => undefined);
}

export function deleteStoredSession(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(SESSION_KEY).catch(() => undefined);
}

/**
 * Runs after `loadStores`. The iOS keychain survives a reinstall and the records do not, so their
 * `owner` is the first-launch marker: without it, the stored token is deleted.
 */
export async function restoreSession(secureStore: SecureStore): Promise<void> {
  const { owner } = useRecordStore.getState();
  if (!owner) await deleteStoredSession(secureStore);
  const stored = owner && (await readStoredSession(secureStore));
  const sessionToken = stored && stored.userId === owner.id ? stored.sessionToken : null;
  useSessionStore.setState({ user: owner, sessionToken });
}

/** Awaits `request`, which used `sessionToken`. A 401 drops the token, and keeps all records. */
export async function expireSessionOn401(
  secureStore: SecureStore,
  sessionToken: string | null,
  request: Promise<unknown>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    const isCurrentSession = useSessionStore.getState().sessionToken === sessionToken;
    if (isCurrentSession && error instanceof ApiError && error.status === 401) {
      useSessionStore.setState({ sessionToken: null });
      await deleteStoredSession(secureStore);
    }
    throw error;
  }
}
