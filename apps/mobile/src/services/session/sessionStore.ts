import { create } from 'zustand';

import type { User } from '../sync/replica';

interface SessionState {
  /** Stays set when the server ends the session, because the phone keeps that user's records. */
  user: User | null;
  sessionToken: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ user: null, sessionToken: null }));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.user !== null);
}
