import { useNotificationStore } from '../reminders/reminderStores';
import { useSignInRequestStore } from '../session/signInRequestStore';
import { useFeedbackDraftStore } from './feedbackDraftStore';
import { useRecordStore } from './recordStore';
import { useSelectionStore } from './selectionStore';
import { useSettingsStore } from './settingsStore';

/** Reads every persisted store. Runs at launch, and before a background task. */
export async function loadStores(): Promise<void> {
  await Promise.all([
    useSettingsStore.persist.rehydrate(),
    useSelectionStore.persist.rehydrate(),
    useNotificationStore.persist.rehydrate(),
    useRecordStore.persist.rehydrate(),
    useSignInRequestStore.persist.rehydrate(),
    useFeedbackDraftStore.persist.rehydrate(),
  ]);
}
