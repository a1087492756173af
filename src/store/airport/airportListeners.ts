import type { AppStartListening } from '../types';

export function registerAirportListeners(_startListening: AppStartListening): void {}
