import type { RootState } from '../types';

export const selectIsStarted = (state: RootState) => state.device.isStarted;
export const selectIsForeground = (state: RootState) => state.device.isForeground;
export const selectIsOnline = (state: RootState) => state.device.isOnline;
export const selectIsServerReachable = (state: RootState) => state.device.isServerReachable;
