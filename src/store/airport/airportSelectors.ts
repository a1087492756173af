import type { RootState } from '../types';

export const selectTerminals = (state: RootState) => state.airport.terminals;
export const selectScreeningByTerminal = (state: RootState) => state.airport.screeningByTerminal;
