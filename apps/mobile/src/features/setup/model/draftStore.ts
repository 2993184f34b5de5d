import { create } from 'zustand';

import type { RoutineSettings } from '../../../domain/records/routine';

/**
 * Edited routines by the id of the search screen that they began on, so that going back for another
 * beach loses nothing.
 */
export const useDraftStore = create<Record<string, RoutineSettings | undefined>>(() => ({}));

export function saveDraft(draftId: string, routine: RoutineSettings) {
  useDraftStore.setState({ [draftId]: routine });
}
