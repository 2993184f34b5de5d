import { getLanguage } from '../../i18n/i18n';
import { createApiClient, unwrapResponse } from '../api/apiClient';
import type { components } from '../api/schema.generated';
import type { Services } from '../createServices';
import { pruneResponseCache } from '../forecast/responseCache';
import { saveFeedbackDraft } from '../storage/feedbackDraftStore';
import { useRecordStore } from '../storage/recordStore';
import { useSelectionStore } from '../storage/selectionStore';
import { assignOwner, EMPTY_REPLICA } from '../sync/replica';
import { requestSync } from '../sync/syncQuery';
import { deleteStoredSession, expireSessionOn401, writeStoredSession } from './sessionPersistence';
import { useSessionStore } from './sessionStore';
import { useSignInRequestStore } from './signInRequestStore';

export type SignInResult = components['schemas']['SignInResult'];

/** `email` is trimmed and in lower case, as the server returns it. */
export async function requestMagicLink({ api }: Services, email: string): Promise<void> {
  await unwrapResponse(api.POST('/auth/magic-link', { body: { email, language: getLanguage() } }));
  useSignInRequestStore.setState({ requestedEmail: email });
}

/** Consumes the link's token. The phone uses the session only after `completeSignIn`. */
export function verifySignInToken({ api }: Services, token: string): Promise<SignInResult> {
  return unwrapResponse(api.POST('/auth/verify', { body: { token } }));
}

/**
 * True if signing in would upload a guest's place to an account that this phone did not ask for,
 * or remove another account's records.
 */
export function needsConfirmation({ user }: SignInResult): boolean {
  const currentUser = useSessionStore.getState().user;
  if (currentUser) return currentUser.id !== user.id;
  return useSignInRequestStore.getState().requestedEmail !== user.email;
}

/** Does not wait or fail: offline, the token is forgotten here and expires on the server. */
export function revokeSession({ adapters }: Services, sessionToken: string | null) {
  if (!sessionToken) return;
  createApiClient(adapters.server, () => sessionToken)
    .DELETE('/auth/session')
    .catch(() => undefined);
}

async function clearAccountData({ adapters, queryClient }: Services): Promise<void> {
  useSessionStore.setState({ user: null, sessionToken: null });
  useRecordStore.setState(EMPTY_REPLICA);
  useSelectionStore.setState(useSelectionStore.getInitialState());
  useSignInRequestStore.setState({ requestedEmail: null });
  saveFeedbackDraft('');
  queryClient.removeQueries();
  pruneResponseCache(adapters.fileCache, []);
  await deleteStoredSession(adapters.secureStore);
}

/** Adopts the session, and resolves when the first sync has succeeded or failed. */
export async function completeSignIn(
  services: Services,
  { user, sessionToken }: SignInResult,
): Promise<void> {
  const previous = useSessionStore.getState();
  if (previous.user && previous.user.id !== user.id) await clearAccountData(services);

  // Home defaults to the first place, which the merge may change.
  const firstPlaceId = useRecordStore.getState().places.at(0)?.id ?? null;
  useSelectionStore.setState(({ placeId }) => ({ placeId: placeId ?? firstPlaceId }));

  await writeStoredSession(services.adapters.secureStore, { userId: user.id, sessionToken });
  useRecordStore.setState((replica) => assignOwner(replica, user));
  useSessionStore.setState({ user, sessionToken });
  useSignInRequestStore.setState({ requestedEmail: null });
  revokeSession(services, previous.sessionToken);
  await requestSync(services);
}

export async function signOut(services: Services): Promise<void> {
  revokeSession(services, useSessionStore.getState().sessionToken);
  await clearAccountData(services);
}

/** Rejects, and keeps the phone's records, unless the server confirms the deletion. */
export async function deleteAccount(services: Services): Promise<void> {
  const { sessionToken } = useSessionStore.getState();
  const request = unwrapResponse(services.api.DELETE('/account'));
  await expireSessionOn401(services.adapters.secureStore, sessionToken, request);
  await clearAccountData(services);
}
