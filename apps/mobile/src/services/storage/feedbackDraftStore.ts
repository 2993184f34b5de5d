import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistOptions';

interface FeedbackDraft {
  text: string;
  /** The id under which `text` was first sent, so that a retry stores no duplicate. */
  submissionId: string | null;
}

export const useFeedbackDraftStore = create<FeedbackDraft>()(
  persist(
    (): FeedbackDraft => ({ text: '', submissionId: null }),
    createPersistOptions('feedbackDraft', 1),
  ),
);

/** Clears the id, because the server would ignore edited text sent under an id that it has stored. */
export function saveFeedbackDraft(text: string) {
  useFeedbackDraftStore.setState({ text, submissionId: null });
}
