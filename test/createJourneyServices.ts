import { buildFlightDetail } from './builders/flight';
import { TERMINALS } from './builders/journey';
import { createTestServices } from './createTestServices';

export const QUEEN_STREET = {
  label: '12 Queen Street, Auckland Central, Auckland',
  lat: -36.8446,
  lng: 174.7668,
  matchPrecision: 'address',
};

export function buildTravelTime(overrides = {}) {
  return {
    durationMinutes: 40,
    source: 'live',
    isHeavyTraffic: false,
    isFallback: false,
    updatedAt: '2027-01-12T09:41:00+13:00',
    ...overrides,
  };
}

/** Services whose server knows `flights`, both terminals, screening 20 and 8, and travel 40. */
export function createJourneyServices(flights = [buildFlightDetail()]) {
  const services = createTestServices();
  const updatedAt = '2027-01-12T09:38:00+13:00';

  services.http
    .on('GET /airport', { terminals: TERMINALS })
    .on('GET /screening', {
      screeningTimes: [
        { terminal: 'I', waitMin: 20, updatedAt },
        { terminal: 'D', waitMin: 8, updatedAt },
      ],
    })
    .on('POST /addresses/search', { addresses: [QUEEN_STREET] })
    .on('POST /travel-times', buildTravelTime());
  for (const flight of flights) services.http.on(`GET /flights/${flight.id}`, flight);
  return services;
}
