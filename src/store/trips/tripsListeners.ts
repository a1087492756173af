import type { AppStartListening } from '../types';

export function registerTripsListeners(_startListening: AppStartListening): void {}
