export * from './leaveByMove';
export * from './reminderSchedule';
export { getReminderIds, isReminderId } from './reminderText';
export type * from './types';
