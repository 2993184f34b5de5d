import { router } from 'expo-router';

import type { LocalDate } from '../../domain/time/calendar';
import { useSelectionStore } from '../../services/storage/selectionStore';

/** Shows a place's plan on Home, from any screen. Without `date` it opens the default date. */
export function openPlan(placeId: string, date: LocalDate | null = null) {
  useSelectionStore.setState({ placeId, date, hour: null });
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
