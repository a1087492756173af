import type { AppStartListening } from '../types';

export function registerParkingListeners(_startListening: AppStartListening): void {}
