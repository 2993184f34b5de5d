import type { NotificationPermission } from '../../src/platform/reminderScheduler';
import { FakeScheduler } from '../FakeScheduler';
import { requestDialogConfirmation } from './ConfirmationDialog';

const PERMISSION_KEY = 'preview.notificationPermission';

export const previewScheduler = new FakeScheduler();

/** Stores the permission across reloads, as a phone does. */
export function savePreviewPermission(permission: NotificationPermission) {
  localStorage.setItem(PERMISSION_KEY, permission);
  previewScheduler.permission = permission;
}

previewScheduler.permission =
  (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined';

previewScheduler.showPrompt = async () => {
  const isAllowed = await requestDialogConfirmation({
    title: 'Allow notifications from Sandglass?',
    message: 'This dialog stands in for the phone’s permission prompt.',
    confirmLabel: 'Allow',
    cancelLabel: 'Don’t allow',
  });
  savePreviewPermission(isAllowed ? 'granted' : 'denied');
  return isAllowed;
};

previewScheduler.openSystemSettings = async () => {
  const isAllowed = await requestDialogConfirmation({
    title: 'System settings',
    message: 'This dialog stands in for the phone’s notification settings.',
    confirmLabel: 'Turn notifications on',
    cancelLabel: 'Turn notifications off',
  });
  savePreviewPermission(isAllowed ? 'granted' : 'denied');
  // The app reads the permission again when it returns to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
};
