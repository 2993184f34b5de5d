import { useNotificationStore } from '../reminders/reminderStores';
import { useSignInRequestStore } from '../session/signInRequestStore';
import { useFeedbackDraftStore } from './feedbackDraftStore';
import { useRecordStore } from './recordStore';
import { useSelectionStore } from './selectionStore';
import { useSettingsStore } from './settingsStore';

const PERSIST_APIS = [
  useSettingsStore.persist,
  useSelectionStore.persist,
  useNotificationStore.persist,
  useRecordStore.persist,
  useSignInRequestStore.persist,
  useFeedbackDraftStore.persist,
];

/** Shared by concurrent callers, because a second `rehydrate` cancels the first. */
let pendingLoad: Promise<void> | null = null;

async function rehydrateStores(): Promise<void> {
  await Promise.all(PERSIST_APIS.map(async (persist) => persist.rehydrate()));
  // `rehydrate` resolves even when the read has failed.
  const failedKeys = PERSIST_APIS.filter((persist) => !persist.hasHydrated()).map(
    (persist) => persist.getOptions().name,
  );
  if (failedKeys.length > 0) throw new Error(`Cannot read the stores ${failedKeys.join(', ')}`);
}

export function areStoresLoaded(): boolean {
  return PERSIST_APIS.every((persist) => persist.hasHydrated());
}

/**
 * Reads every persisted store, at launch and before a background task. When it rejects the caller
 * must stop: an unread store holds its defaults, and its next write would replace the stored data.
 */
export function loadStores(): Promise<void> {
  pendingLoad ??= rehydrateStores().finally(() => (pendingLoad = null));
  return pendingLoad;
}
