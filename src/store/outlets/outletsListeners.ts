import type { AppStartListening } from '../types';

export function registerOutletsListeners(_startListening: AppStartListening): void {}
