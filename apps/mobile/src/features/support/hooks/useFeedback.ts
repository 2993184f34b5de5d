import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { playSuccessHaptic } from '../../../platform/haptics';
import { useServices } from '../../../services/ServicesProvider';
import {
  saveFeedbackDraft,
  useFeedbackDraftStore,
} from '../../../services/storage/feedbackDraftStore';
import { classifySendError, findFeedbackProblem, sendFeedbackDraft } from '../model/feedback';

export function useFeedback() {
  const services = useServices();
  const text = useFeedbackDraftStore((state) => state.text);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: () => sendFeedbackDraft(services),
    onSuccess: () => playSuccessHaptic(),
  });
  const problem = findFeedbackProblem(text);

  function submitFeedback() {
    setHasSubmitted(true);
    if (!problem) mutate();
  }

  return {
    text,
    /** An empty field is a problem only after an attempt to send it. */
    problem: hasSubmitted || problem === 'tooLong' ? problem : null,
    sendError: error && classifySendError(error),
    isSending: isPending,
    isSent: isSuccess,
    changeText: saveFeedbackDraft,
    submitFeedback,
  };
}
