import { router } from 'expo-router';

import type { LocalDate } from '../../domain/time/calendar';
import { useSelectionStore } from '../../services/storage/selectionStore';

/** Shows a place's plan on Home, from any screen. Without `date` it opens the default date. */
export function openPlan(placeId: string, date: LocalDate | null = null) {
  useSelectionStore.setState({ placeId, date, hour: null });
  // Navigating replaces the route's parameters, so they must carry the selection too.
  const href = { pathname: '/', params: { placeId, date: date ?? undefined } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
