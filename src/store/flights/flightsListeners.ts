import type { AppStartListening } from '../types';

export function registerFlightsListeners(_startListening: AppStartListening): void {}
