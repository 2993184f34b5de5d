import { create } from 'zustand';

import { Button } from '../../src/components/ui/Button';
import { Text } from '../../src/components/ui/Text';
import type { ConfirmationRequest } from '../../src/platform/adapters';
import { PreviewDialog } from '../components/PreviewDialog';

type PendingConfirmation = ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

export function requestDialogConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...request, resolve } }),
  );
}

export function ConfirmationDialog() {
  const { pending } = useConfirmationStore();
  if (!pending) return null;

  function closeDialog(isConfirmed: boolean) {
    useConfirmationStore.setState({ pending: null });
    pending?.resolve(isConfirmed);
  }

  return (
    <PreviewDialog title={pending.title} onClose={() => closeDialog(false)}>
      <Text color="textSecondary">{pending.message}</Text>
      <Button
        label={pending.confirmLabel}
        variant={pending.isDestructive ? 'danger' : 'primary'}
        onPress={() => closeDialog(true)}
      />
      <Button label={pending.cancelLabel} variant="text" onPress={() => closeDialog(false)} />
    </PreviewDialog>
  );
}
