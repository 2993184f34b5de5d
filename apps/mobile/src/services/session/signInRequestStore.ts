import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '../storage/persistOptions';

interface SignInRequestState {
  /** The address to which this phone last had a link sent, until a sign-in completes. */
  requestedEmail: string | null;
}

/** Persisted, because the system may end the app while the person reads the e-mail. */
export const useSignInRequestStore = create<SignInRequestState>()(
  persist(
    (): SignInRequestState => ({ requestedEmail: null }),
    createPersistOptions('signInRequest', 1),
  ),
);
