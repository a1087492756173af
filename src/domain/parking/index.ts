export * from './bookingPhase';
export * from './defaultStay';
