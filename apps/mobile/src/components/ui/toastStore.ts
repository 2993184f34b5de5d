import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null; sequence: number }>(() => ({
  toast: null,
  sequence: 0,
}));

/** Shows a short message above the tab bar, replacing the current one. */
export function showToast(toast: Toast) {
  useToastStore.setState(({ sequence }) => ({ toast, sequence: sequence + 1 }));
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
