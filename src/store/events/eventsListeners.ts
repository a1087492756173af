import type { AppStartListening } from '../types';

export function registerEventsListeners(_startListening: AppStartListening): void {}
