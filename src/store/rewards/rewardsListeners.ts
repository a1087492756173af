import type { AppStartListening } from '../types';

export function registerRewardsListeners(_startListening: AppStartListening): void {}
