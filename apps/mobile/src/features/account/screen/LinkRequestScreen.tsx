import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { showToast } from '../../../components/ui/toastStore';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAdapters } from '../../../services/ServicesProvider';
import { useSessionStore } from '../../../services/session/sessionStore';
import { useSignInRequestStore } from '../../../services/session/signInRequestStore';
import { AddressForm } from '../components/AddressForm';
import { InboxPrompt } from '../components/InboxPrompt';
import { useLeaveWhen } from '../hooks/useLeaveWhen';
import { useLinkRequest } from '../hooks/useLinkRequest';

export function LinkRequestScreen() {
  const { t } = useTranslation();
  const { openMailApp } = useAdapters();
  const goBack = useGoBack();
  const { user, sessionToken } = useSessionStore();
  const requestedEmail = useSignInRequestStore((state) => state.requestedEmail);
  const { sentLink, isSending, errorKind, sendLink, changeAddress } = useLinkRequest();
  useLeaveWhen(sessionToken !== null);

  if (!sentLink) {
    return (
      <AddressForm
        initialEmail={requestedEmail ?? user?.email ?? ''}
        isSending={isSending}
        errorKind={errorKind}
        onSubmit={sendLink}
        onPressBack={goBack}
      />
    );
  }
  return (
    <ScreenFrame title={t('account.signIn.title')} onPressBack={goBack}>
      <InboxPrompt
        {...sentLink}
        isSending={isSending}
        errorKind={errorKind}
        onPressOpenMail={() =>
          void openMailApp().catch(() => showToast({ message: t('account.inbox.noMailApp') }))
        }
        onPressResend={() =>
          sendLink(sentLink.email, {
            onSuccess: () => showToast({ message: t('account.inbox.resent') }),
          })
        }
        onPressChangeAddress={changeAddress}
      />
    </ScreenFrame>
  );
}
