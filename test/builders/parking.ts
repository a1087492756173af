export const PARKING_CATALOGUE = {
  products: [
    {
      id: 'short-stay',
      name: 'Short stay',
      description: 'Covered, and a short walk from check-in',
      kind: 'short',
      ratePerDayCents: 4900,
      minHours: 1,
      transferMinutes: 5,
    },
    {
      id: 'long-stay',
      name: 'Long stay',
      description: 'Best value, with a free shuttle day and night',
      kind: 'long',
      ratePerDayCents: 2000,
      minHours: 48,
      transferMinutes: 25,
    },
    {
      id: 'valet',
      name: 'Valet',
      description: 'Hand over your keys at the terminal door',
      kind: 'valet',
      ratePerDayCents: 6900,
      minHours: 24,
      transferMinutes: 5,
    },
  ],
  groomingPackages: [
    { id: 'exterior-wash', name: 'Exterior wash', description: 'Hand wash', priceCents: 2500 },
  ],
  isPaymentAvailable: true,
  limits: { minLeadHours: 2, maxStayDays: 30, cancellationNoticeHours: 24, holdMinutes: 15 },
};

export const BOOKING_ID = '6f0e5c0a-1b7d-4c58-9a3e-2d4b8f6a7c10';

/** Three days of long stay, entering on 20 Jan 2027 at 10:00. */
export function buildQuote(overrides = {}) {
  return {
    totalCents: 6000,
    gstCents: 783,
    billableDayCount: 3,
    lineItems: [{ label: '3 days × $20.00', amountCents: 6000 }],
    cancellableUntil: '2027-01-19T10:00:00+13:00',
    ...overrides,
  };
}

/** A confirmed booking of `buildQuote()`. */
export function buildBooking(overrides = {}) {
  return {
    ...buildQuote(),
    id: BOOKING_ID,
    userId: '0b9d3c52-7e41-4f0a-8c26-5a1e9d7b3f84',
    itineraryId: null,
    flightId: null,
    productId: 'long-stay',
    productName: 'Long stay',
    productKind: 'long',
    transferMinutes: 25,
    entryAt: '2027-01-20T10:00:00+13:00',
    exitAt: '2027-01-23T10:00:00+13:00',
    plate: 'KWI482',
    groomingIds: [],
    currency: 'NZD',
    paymentRef: 'intent_1',
    code: 'K7M2-9QXD',
    state: 'confirmed',
    pendingPayment: null,
    returnFlight: null,
    ...overrides,
  };
}

/** A hold that started at the test clock's initial time. */
export function buildPendingPayment(overrides = {}) {
  return {
    amountCents: 6000,
    expiresAt: '2027-01-12T09:56:00+13:00',
    isProcessing: false,
    extendedExitAt: null,
    ...overrides,
  };
}

export function buildPendingBooking(overrides = {}) {
  const pendingPayment = buildPendingPayment();
  return buildBooking({ state: 'pending', paymentRef: null, pendingPayment, ...overrides });
}

/** Lands two hours after the exit of `buildBooking()`. */
export function buildLateReturnFlight(overrides = {}) {
  return {
    id: 'NZ104-2027-01-23-arrival',
    flightIata: 'NZ104',
    originName: 'Sydney',
    landsAt: '2027-01-23T12:00:00+13:00',
    isDisrupted: false,
    landsAfterExit: true,
    suggestedExitAt: '2027-01-23T13:00:00+13:00',
    ...overrides,
  };
}
