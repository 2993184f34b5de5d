import { v4 as generateUuid } from 'uuid';

import { unwrapResponse } from '../../../services/api/apiClient';
import { isClientError } from '../../../services/api/apiErrors';
import type { Services } from '../../../services/createServices';
import {
  saveFeedbackDraft,
  useFeedbackDraftStore,
} from '../../../services/storage/feedbackDraftStore';

export const MAX_FEEDBACK_LENGTH = 2000;

export function findFeedbackProblem(text: string): 'required' | 'tooLong' | null {
  const { length } = text.trim();
  if (length === 0) return 'required';
  return length > MAX_FEEDBACK_LENGTH ? 'tooLong' : null;
}

export function classifySendError(error: unknown): 'rateLimited' | 'rejected' | 'failed' {
  if (!isClientError(error)) return 'failed';
  if (error.status === 429) return 'rateLimited';
  return error.status === 400 ? 'rejected' : 'failed';
}

/** Sends the stored draft, and clears it only once the server has confirmed it. */
export async function sendFeedbackDraft({ api, adapters }: Services): Promise<void> {
  const { text, submissionId } = useFeedbackDraftStore.getState();
  const id = submissionId ?? generateUuid();
  useFeedbackDraftStore.setState({ submissionId: id });
  const body = { id, text: text.trim(), appVersion: adapters.appInfo.version };
  await unwrapResponse(api.POST('/feedback', { body }));
  // The person may have reopened the form and edited the draft during the request.
  if (useFeedbackDraftStore.getState().submissionId === id) saveFeedbackDraft('');
}
