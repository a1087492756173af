import type { AppStartListening } from '../types';

export function registerNotificationsListeners(_startListening: AppStartListening): void {}
