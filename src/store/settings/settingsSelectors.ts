import type { RootState } from '../types';

export const selectAppearance = (state: RootState) => state.settings.appearance;
