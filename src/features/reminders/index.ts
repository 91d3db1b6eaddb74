export { ReminderScheduler } from './ReminderScheduler';
