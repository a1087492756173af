import { randomUUID } from 'node:crypto';

export function buildItinerary(overrides = {}) {
  return {
    id: randomUUID(),
    flightId: 'NZ101-2027-01-12-departure',
    startLat: -36.8485,
    startLng: 174.7633,
    startLabel: '12 Queen Street, Auckland Central',
    startPrecision: 'address',
    mode: 'drive',
    hasCheckedBag: false,
    shoppingDiningMin: 30,
    bufferMin: 15,
    remindersOn: true,
    leaveBy: '2027-01-12T11:35:00+13:00',
    state: 'active',
    leftAt: null,
    steps: [],
    updatedAt: '2027-01-12T09:00:00+13:00',
    ...overrides,
  };
}
