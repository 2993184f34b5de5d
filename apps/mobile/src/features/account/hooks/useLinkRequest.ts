import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError, isClientError } from '../../../services/api/apiErrors';
import { useServices } from '../../../services/ServicesProvider';
import { requestMagicLink } from '../../../services/session/accountActions';

export type SendErrorKind = 'failed' | 'unavailable' | 'tooMany' | 'refused';

function classifySendError(error: Error): SendErrorKind {
  if (isClientError(error)) return error.status === 429 ? 'tooMany' : 'refused';
  return error instanceof ApiError ? 'unavailable' : 'failed';
}

/** The state of asking for a sign-in link. `sentLink` is null until one has been sent. */
export function useLinkRequest() {
  const services = useServices();
  const [sentLink, setSentLink] = useState<{ email: string; sentAtMs: number } | null>(null);
  const request = useMutation({
    mutationFn: (email: string) => requestMagicLink(services, email),
    onSuccess: (_result, email) => setSentLink({ email, sentAtMs: Date.now() }),
  });
  return {
    sentLink,
    isSending: request.isPending,
    errorKind: request.error && classifySendError(request.error),
    sendLink: request.mutate,
    changeAddress: () => {
      request.reset();
      setSentLink(null);
    },
  };
}
