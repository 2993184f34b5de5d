export { NotificationsScreen as default } from '../src/features/reminders/screen/NotificationsScreen';
