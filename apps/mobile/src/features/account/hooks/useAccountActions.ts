import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/toastStore';
import { useServices } from '../../../services/ServicesProvider';
import { deleteAccount, signOut } from '../../../services/session/accountActions';
import { useRecordStore } from '../../../services/storage/recordStore';
import { countUnconfirmedChanges, requeueRejectedWrites } from '../../../services/sync/replica';
import { requestSync } from '../../../services/sync/syncQuery';

/** The account screen's actions. Each destructive one asks first. */
export function useAccountActions() {
  const { t } = useTranslation();
  const services = useServices();

  const queueUpload = useMutation({ mutationFn: () => requestSync(services) });
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services),
    onSuccess: () => showToast({ message: t('account.deletion.done') }),
  });

  function confirmAction(title: string, message: string, confirmLabel: string): Promise<boolean> {
    return services.adapters.requestConfirmation({
      title,
      message,
      confirmLabel,
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
  }

  async function confirmAndSignOut() {
    if (useRecordStore.getState().queue.length > 0) await queueUpload.mutateAsync();
    const count = countUnconfirmedChanges(useRecordStore.getState());
    const isConfirmed = await confirmAction(
      t('account.signOut.title'),
      count > 0 ? t('account.unsent', { count }) : t('account.signOut.message'),
      t(count > 0 ? 'account.signOut.anyway' : 'account.signOut.action'),
    );
    if (!isConfirmed) return;
    await signOut(services);
    showToast({ message: t('account.signOut.done') });
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirmAction(
      t('account.deletion.title'),
      t('account.deletion.message'),
      t('account.deletion.action'),
    );
    if (isConfirmed) deletion.mutate();
  }

  async function confirmAndDiscardRejected() {
    const isConfirmed = await confirmAction(
      t('account.rejected.discardTitle'),
      t('account.rejected.discardMessage'),
      t('account.rejected.discard'),
    );
    if (!isConfirmed) return;
    // The next snapshot replaces what these writes had changed.
    useRecordStore.setState({ rejectedWrites: [] });
    await requestSync(services);
  }

  return {
    isSendingQueue: queueUpload.isPending,
    isDeleting: deletion.isPending,
    hasDeletionFailed: deletion.isError,
    signOut: () => void confirmAndSignOut(),
    deleteAccount: () => void confirmAndDelete(),
    syncNow: () => void requestSync(services),
    retryRejected: () => void useRecordStore.setState(requeueRejectedWrites),
    discardRejected: () => void confirmAndDiscardRejected(),
  };
}
