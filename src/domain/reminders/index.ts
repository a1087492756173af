export * from './leaveByMove';
export * from './reminderSchedule';
export { describeLeaveByMove, getReminderIds, isReminderId } from './reminderText';
export type * from './types';
