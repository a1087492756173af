import type * as Api from '../../api/generated';
import {
  createArrayGuard,
  isBoolean,
  isInstant,
  isNumber,
  isString,
  createNullableGuard,
  createObjectGuard,
} from './guards';

// Each guard lists the fields that a calculation reads, or that a screen cannot render without.

export const isFlight = createObjectGuard<Api.Flight>({
  id: isString,
  direction: isString,
  flightIata: isString,
  codeshareIatas: createArrayGuard(isString),
  airlineName: isString,
  otherAirportIata: isString,
  otherAirportName: isString,
  otherAirportCity: isString,
  otherAirportCountryCode: createNullableGuard(isString),
  isInternational: isBoolean,
  scheduled: isInstant,
  estimated: createNullableGuard(isInstant),
  actual: createNullableGuard(isInstant),
  terminal: createNullableGuard(isString),
  gate: createNullableGuard(isString),
  baggageBelt: createNullableGuard(isString),
  status: isString,
  searchTerms: createArrayGuard(isString),
  updatedAt: isInstant,
});

export const isFlightChangeEvent = createObjectGuard<Api.FlightChangeEvent>({
  id: isNumber,
  occurredAt: isInstant,
  field: isString,
  previousValue: createNullableGuard(isString),
  value: createNullableGuard(isString),
});

export const isTerminal = createObjectGuard<Api.Terminal>({
  code: isString,
  name: isString,
  checkInMinutesWithBag: isNumber,
  checkInMinutesWithoutBag: isNumber,
  bagDropCutoffMinutes: isNumber,
  bagDropCutoffMinutesToUsa: isNumber,
  typicalScreeningMinutes: isNumber,
  arrivalsHallMinutes: isNumber,
  gateRanges: createArrayGuard(
    createObjectGuard<Api.GateRange>({
      firstGate: isNumber,
      lastGate: isNumber,
      walkMinutes: isNumber,
      hasScreening: isBoolean,
    }),
  ),
});

export const isScreeningTime = createObjectGuard<Api.ScreeningTime>({
  waitMin: isNumber,
  updatedAt: isInstant,
});

export const isFollow = createObjectGuard<Api.Follow>({ flightId: isString });

export const startPointGuards = {
  startLat: createNullableGuard(isNumber),
  startLng: createNullableGuard(isNumber),
  startLabel: isString,
  startPrecision: isString,
};

export const isItinerary = createObjectGuard<Api.Itinerary>({
  ...startPointGuards,
  id: isString,
  flightId: isString,
  mode: isString,
  hasCheckedBag: createNullableGuard(isBoolean),
  shoppingDiningMin: isNumber,
  bufferMin: isNumber,
  remindersOn: isBoolean,
  state: isString,
  leftAt: createNullableGuard(isInstant),
  steps: createArrayGuard(
    createObjectGuard<Api.ItineraryStep>({
      id: isString,
      type: isString,
      minutes: isNumber,
      label: createNullableGuard(isString),
      order: isNumber,
      source: isString,
      completedAt: createNullableGuard(isInstant),
    }),
  ),
  updatedAt: isInstant,
});

export const isUser = createObjectGuard<Api.User>({
  id: isString,
  email: isString,
  name: isString,
  savedPlates: createArrayGuard(isString),
  memberNumber: isString,
  tier: isString,
});

export const isBooking = createObjectGuard<Api.Booking>({
  id: isString,
  code: isString,
  state: isString,
  productName: isString,
  productKind: isString,
  transferMinutes: isNumber,
  entryAt: isInstant,
  exitAt: isInstant,
  cancellableUntil: isInstant,
  lineItems: createArrayGuard(
    createObjectGuard<Api.ParkingLineItem>({ label: isString, amountCents: isNumber }),
  ),
  pendingPayment: createNullableGuard(
    createObjectGuard<Api.PendingPayment>({ expiresAt: isInstant }),
  ),
  returnFlight: createNullableGuard(
    createObjectGuard<Api.ReturnFlight>({ id: isString, landsAt: isInstant }),
  ),
});

const hasId = createObjectGuard({ id: isString });

export const isParkingCatalogue = createObjectGuard<Api.ParkingCatalogue>({
  products: createArrayGuard(hasId),
  groomingPackages: createArrayGuard(hasId),
  limits: createObjectGuard<Api.ParkingLimits>({ minLeadHours: isNumber, maxStayDays: isNumber }),
});

export const isOutlet = createObjectGuard<Api.Outlet>({
  id: isString,
  name: isString,
  specialty: isString,
  category: isString,
  description: isString,
  locationDescription: isString,
  hours: createArrayGuard(
    createObjectGuard<Api.OpeningInterval>({
      weekday: isNumber,
      opens: isString,
      closes: isString,
    }),
  ),
  visitMinutes: isNumber,
  artwork: isString,
  color: isString,
});

const isRewardCode = createObjectGuard<Api.Voucher | Api.BenefitPass>({
  id: isString,
  code: isString,
  expiresAt: isInstant,
});

export const isRewards = createObjectGuard<Api.Rewards>({
  tier: isString,
  pointsBalance: isNumber,
  benefits: createArrayGuard(hasId),
  benefitPasses: createArrayGuard(isRewardCode),
  vouchers: createArrayGuard(isRewardCode),
  denominations: createArrayGuard(
    createObjectGuard<Api.VoucherDenomination>({ pointsCost: isNumber }),
  ),
});

export const isOffer = createObjectGuard<Api.Offer>({
  id: isString,
  title: isString,
  validTo: isInstant,
});

export const isTierDetail = createObjectGuard<Api.TierDetail>({
  tier: isString,
  benefits: createArrayGuard(hasId),
});
