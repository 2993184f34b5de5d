import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { REFRESH_TASK_NAME } from './nativeReminderScheduler';

/** Must be called while the entry module loads: the system can start the task without any view. */
export function defineRefreshTask(runRefresh: () => Promise<void>) {
  defineTask(REFRESH_TASK_NAME, async () => {
    await runRefresh();
    return BackgroundTaskResult.Success;
  });
}
