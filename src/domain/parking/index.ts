export * from './bookingJourney';
export * from './bookingPhase';
export * from './defaultStay';
export * from './returnFlights';
