import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../services/ServicesProvider';

/**
 * Asks before a back button, swipe or system back discards unsaved input. Call the returned
 * function after saving, so that leaving asks nothing.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useAdapters();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isSavedRef.current = true;
  };
}
