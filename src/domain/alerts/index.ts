export * from './lateReturnAlert';
export * from './planNotifications';
