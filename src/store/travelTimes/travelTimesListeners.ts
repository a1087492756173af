import type { AppStartListening } from '../types';

export function registerTravelTimesListeners(_startListening: AppStartListening): void {}
