import { reconcileReminders } from '../../../services/reminders/reconcileReminders';
import { useSchedulerStore } from '../../../services/reminders/reminderStores';
import { useServices } from '../../../services/ServicesProvider';

export function useNotificationPermission() {
  const services = useServices();
  const scheduler = services.adapters.reminderScheduler;
  const permission = useSchedulerStore((state) => state.permission);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await scheduler.requestPermission();
    useSchedulerStore.setState({ wasRequestDenied: !isGranted });
    await reconcileReminders(services);
    return isGranted;
  }

  return {
    permission,
    requestPermission,
    openSystemSettings: () => void scheduler.openSystemSettings(),
  };
}
