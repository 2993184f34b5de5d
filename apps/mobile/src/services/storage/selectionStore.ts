import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocalDate } from '../../domain/time/calendar';
import { createPersistOptions } from './persistOptions';

/** What Home, Forecast and the wind map show. A null field means its default. */
export interface Selection {
  placeId: string | null;
  date: LocalDate | null;
  /** The ISO start of a forecast hour. */
  hour: string | null;
}

export const useSelectionStore = create<Selection>()(
  persist(
    (): Selection => ({ placeId: null, date: null, hour: null }),
    createPersistOptions('selection', 1),
  ),
);
