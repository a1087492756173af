import type { AppStartListening } from '../types';

export function registerSyncListeners(_startListening: AppStartListening): void {}
