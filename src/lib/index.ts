export * from './airportTime';
export * from './formatNumber';
export * from './formatText';
export * from './formatTime';
