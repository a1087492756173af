import type { AppStartListening } from '../types';

export function registerSessionListeners(_startListening: AppStartListening): void {}
