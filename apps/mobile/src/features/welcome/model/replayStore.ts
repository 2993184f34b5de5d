import { create } from 'zustand';

/** Not persisted: a replay that is interrupted must not return at the next launch. */
export const useReplayStore = create(() => ({ isReplaying: false }));

export function replayWelcome() {
  useReplayStore.setState({ isReplaying: true });
}
