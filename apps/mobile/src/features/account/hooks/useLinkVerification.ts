import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/toastStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { isClientError } from '../../../services/api/apiErrors';
import { useServices } from '../../../services/ServicesProvider';
import {
  completeSignIn,
  needsConfirmation,
  revokeSession,
  verifySignInToken,
  type SignInResult,
} from '../../../services/session/accountActions';
import { useRecordStore } from '../../../services/storage/recordStore';

type VerificationState =
  { step: 'verifying' | 'expired' | 'failed' } | { step: 'confirming'; result: SignInResult };

/** Verifies the token of a sign-in link on mount, and signs in once that needs no confirmation. */
export function useLinkVerification(token: string) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const services = useServices();

  const completion = useMutation({
    mutationFn: (result: SignInResult) => completeSignIn(services, result),
  });

  function acceptSignIn(result: SignInResult) {
    // Someone who had no place came to restore theirs, not to continue with the screen behind.
    const isRestoring = useRecordStore.getState().places.length === 0;
    completion.mutate(result, {
      onSuccess() {
        showToast({ message: t('account.verifying.done', { email: result.user.email }) });
        if (isRestoring) router.dismissTo('/');
        else goBack();
      },
    });
  }

  const {
    mutate: verifyToken,
    data: result,
    error,
  } = useMutation({
    mutationFn: (signInToken: string) => verifySignInToken(services, signInToken),
    onSuccess(verified) {
      if (!needsConfirmation(verified)) acceptSignIn(verified);
    },
  });

  useEffect(() => verifyToken(token), [verifyToken, token]);

  function getState(): VerificationState {
    if (error) return { step: isClientError(error) && error.status !== 429 ? 'expired' : 'failed' };
    return result && completion.isIdle ? { step: 'confirming', result } : { step: 'verifying' };
  }

  return {
    state: getState(),
    acceptSignIn,
    retry: () => verifyToken(token),
    cancel: () => {
      if (result && completion.isIdle) revokeSession(services, result.sessionToken);
      goBack();
    },
  };
}
