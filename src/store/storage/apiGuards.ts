import type * as Api from '../../api/generated';
import { arrayOf, isBoolean, isInstant, isNumber, isString, nullable, objectOf } from './guards';

// Each guard lists the fields that a calculation reads, or that a screen cannot render without.

export const isFlight = objectOf<Api.Flight>({
  id: isString,
  direction: isString,
  flightIata: isString,
  codeshareIatas: arrayOf(isString),
  airlineName: isString,
  otherAirportIata: isString,
  otherAirportName: isString,
  otherAirportCity: isString,
  otherAirportCountryCode: nullable(isString),
  isInternational: isBoolean,
  scheduled: isInstant,
  estimated: nullable(isInstant),
  actual: nullable(isInstant),
  terminal: nullable(isString),
  gate: nullable(isString),
  baggageBelt: nullable(isString),
  status: isString,
  searchTerms: arrayOf(isString),
  updatedAt: isInstant,
});

export const isFlightChangeEvent = objectOf<Api.FlightChangeEvent>({
  id: isNumber,
  occurredAt: isInstant,
  field: isString,
  previousValue: nullable(isString),
  value: nullable(isString),
});

export const isTerminal = objectOf<Api.Terminal>({
  code: isString,
  name: isString,
  checkInMinutesWithBag: isNumber,
  checkInMinutesWithoutBag: isNumber,
  bagDropCutoffMinutes: isNumber,
  bagDropCutoffMinutesToUsa: isNumber,
  typicalScreeningMinutes: isNumber,
  arrivalsHallMinutes: isNumber,
  gateRanges: arrayOf(
    objectOf<Api.GateRange>({
      firstGate: isNumber,
      lastGate: isNumber,
      walkMinutes: isNumber,
      hasScreening: isBoolean,
    }),
  ),
});

export const isScreeningTime = objectOf<Api.ScreeningTime>({
  waitMin: isNumber,
  updatedAt: isInstant,
});

export const isFollow = objectOf<Api.Follow>({ flightId: isString });

export const startPointGuards = {
  startLat: nullable(isNumber),
  startLng: nullable(isNumber),
  startLabel: isString,
  startPrecision: isString,
};

export const isItinerary = objectOf<Api.Itinerary>({
  ...startPointGuards,
  id: isString,
  flightId: isString,
  mode: isString,
  hasCheckedBag: nullable(isBoolean),
  shoppingDiningMin: isNumber,
  bufferMin: isNumber,
  remindersOn: isBoolean,
  state: isString,
  leftAt: nullable(isInstant),
  steps: arrayOf(
    objectOf<Api.ItineraryStep>({
      id: isString,
      type: isString,
      minutes: isNumber,
      label: nullable(isString),
      order: isNumber,
      source: isString,
      completedAt: nullable(isInstant),
    }),
  ),
  updatedAt: isInstant,
});

export const isUser = objectOf<Api.User>({
  id: isString,
  email: isString,
  name: isString,
  savedPlates: arrayOf(isString),
  memberNumber: isString,
  tier: isString,
});

export const isBooking = objectOf<Api.Booking>({
  id: isString,
  code: isString,
  state: isString,
  productName: isString,
  productKind: isString,
  transferMinutes: isNumber,
  entryAt: isInstant,
  exitAt: isInstant,
  cancellableUntil: isInstant,
  lineItems: arrayOf(objectOf<Api.ParkingLineItem>({ label: isString, amountCents: isNumber })),
  pendingPayment: nullable(objectOf<Api.PendingPayment>({ expiresAt: isInstant })),
  returnFlight: nullable(objectOf<Api.ReturnFlight>({ id: isString, landsAt: isInstant })),
});

const hasId = objectOf({ id: isString });

export const isParkingCatalogue = objectOf<Api.ParkingCatalogue>({
  products: arrayOf(hasId),
  groomingPackages: arrayOf(hasId),
  limits: objectOf<Api.ParkingLimits>({ minLeadHours: isNumber, maxStayDays: isNumber }),
});

export const isOutlet = objectOf<Api.Outlet>({
  id: isString,
  name: isString,
  specialty: isString,
  category: isString,
  description: isString,
  locationDescription: isString,
  hours: arrayOf(
    objectOf<Api.OpeningInterval>({ weekday: isNumber, opens: isString, closes: isString }),
  ),
  visitMinutes: isNumber,
  artwork: isString,
  color: isString,
});

const isRewardCode = objectOf<Api.Voucher | Api.BenefitPass>({
  id: isString,
  code: isString,
  expiresAt: isInstant,
});

export const isRewards = objectOf<Api.Rewards>({
  tier: isString,
  pointsBalance: isNumber,
  benefits: arrayOf(hasId),
  benefitPasses: arrayOf(isRewardCode),
  vouchers: arrayOf(isRewardCode),
  denominations: arrayOf(objectOf<Api.VoucherDenomination>({ pointsCost: isNumber })),
});

export const isOffer = objectOf<Api.Offer>({ id: isString, title: isString, validTo: isInstant });

export const isTierDetail = objectOf<Api.TierDetail>({ tier: isString, benefits: arrayOf(hasId) });
