export * from './flightBoards';
export * from './flightHistory';
export * from './flightSearch';
export * from './flightStatus';
export * from './flightText';
