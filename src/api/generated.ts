import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    searchAddresses: build.query<SearchAddressesApiResponse, SearchAddressesApiArg>({
      query: queryArg => ({
        url: `/addresses/search`,
        method: 'POST',
        body: queryArg.addressSearchRequest,
      }),
    }),
    getAirport: build.query<GetAirportApiResponse, GetAirportApiArg>({
      query: () => ({ url: `/airport` }),
    }),
    streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
      query: () => ({ url: `/events` }),
    }),
    listFlights: build.query<ListFlightsApiResponse, ListFlightsApiArg>({
      query: queryArg => ({
        url: `/flights`,
        params: {
          direction: queryArg.direction,
          date: queryArg.date,
          q: queryArg.q,
        },
      }),
    }),
    getFlight: build.query<GetFlightApiResponse, GetFlightApiArg>({
      query: queryArg => ({ url: `/flights/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    ping: build.query<PingApiResponse, PingApiArg>({
      query: () => ({ url: `/ping` }),
    }),
    listOutlets: build.query<ListOutletsApiResponse, ListOutletsApiArg>({
      query: () => ({ url: `/outlets` }),
    }),
    getRewards: build.query<GetRewardsApiResponse, GetRewardsApiArg>({
      query: () => ({ url: `/rewards` }),
    }),
    listTiers: build.query<ListTiersApiResponse, ListTiersApiArg>({
      query: () => ({ url: `/rewards/tiers` }),
    }),
    listPointsTransactions: build.query<
      ListPointsTransactionsApiResponse,
      ListPointsTransactionsApiArg
    >({
      query: queryArg => ({
        url: `/rewards/transactions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listOffers: build.query<ListOffersApiResponse, ListOffersApiArg>({
      query: () => ({ url: `/offers` }),
    }),
    convertPoints: build.mutation<ConvertPointsApiResponse, ConvertPointsApiArg>({
      query: queryArg => ({
        url: `/vouchers/convert`,
        method: 'POST',
        body: queryArg.conversionRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    issueBenefitPass: build.mutation<IssueBenefitPassApiResponse, IssueBenefitPassApiArg>({
      query: queryArg => ({
        url: `/benefits/${encodeURIComponent(String(queryArg.id))}/use`,
        method: 'POST',
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    listScreeningTimes: build.query<ListScreeningTimesApiResponse, ListScreeningTimesApiArg>({
      query: () => ({ url: `/screening` }),
    }),
    estimateTravelTime: build.query<EstimateTravelTimeApiResponse, EstimateTravelTimeApiArg>({
      query: queryArg => ({
        url: `/travel-times`,
        method: 'POST',
        body: queryArg.travelTimeRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type SearchAddressesApiResponse = /** status 200 Success */ AddressMatchList;
export type SearchAddressesApiArg = {
  addressSearchRequest: AddressSearchRequest;
};
export type GetAirportApiResponse = /** status 200 Success */ Airport;
export type GetAirportApiArg = void;
export type StreamEventsApiResponse = /** status 200 Success */ ServerEvent;
export type StreamEventsApiArg = void;
export type ListFlightsApiResponse = /** status 200 Success */ FlightBoard;
export type ListFlightsApiArg = {
  direction: FlightDirection;
  /** An Auckland date. Defaults to today. */
  date?: string;
  /** A flight number, airline or city. */
  q?: string;
};
export type GetFlightApiResponse = /** status 200 Success */ FlightDetail;
export type GetFlightApiArg = {
  id: string;
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type PingApiResponse = unknown;
export type PingApiArg = void;
export type ListOutletsApiResponse = /** status 200 Success */ OutletList;
export type ListOutletsApiArg = void;
export type GetRewardsApiResponse = /** status 200 Success */ Rewards;
export type GetRewardsApiArg = void;
export type ListTiersApiResponse = /** status 200 Success */ TierList;
export type ListTiersApiArg = void;
export type ListPointsTransactionsApiResponse = /** status 200 Success */ PointsTransactionPage;
export type ListPointsTransactionsApiArg = {
  /** `nextCursor` of the last page. */
  cursor?: number;
  limit?: number;
};
export type ListOffersApiResponse = /** status 200 Success */ OfferList;
export type ListOffersApiArg = void;
export type ConvertPointsApiResponse = /** status 201 Success */ Voucher;
export type ConvertPointsApiArg = {
  /** A request repeated with this key returns the first result. */
  'idempotency-key': string;
  conversionRequest: ConversionRequest;
};
export type IssueBenefitPassApiResponse = /** status 201 Success */ BenefitPass;
export type IssueBenefitPassApiArg = {
  id: string;
  /** A request repeated with this key returns the first result. */
  'idempotency-key': string;
};
export type ListScreeningTimesApiResponse = /** status 200 Success */ ScreeningTimeList;
export type ListScreeningTimesApiArg = void;
export type EstimateTravelTimeApiResponse = /** status 200 Success */ TravelTime;
export type EstimateTravelTimeApiArg = {
  travelTimeRequest: TravelTimeRequest;
};
export type AddressMatch = {
  /** For example `12 Queen Street, Auckland Central, Auckland`. */
  label: string;
  lat: number;
  lng: number;
  matchPrecision: 'address' | 'street' | 'suburb';
};
export type AddressMatchList = {
  /** At most five, best first. */
  addresses: AddressMatch[];
};
export type FieldError = {
  field: string;
  message: string;
};
export type Problem = {
  title: string;
  status: number;
  /** Stable identifier for clients to branch on. */
  code: string;
  detail: string;
  errors?: FieldError[];
};
export type AddressSearchRequest = {
  query: string;
};
export type TerminalCode = 'I' | 'D';
export type GateRange = {
  firstGate: number;
  lastGate: number;
  walkMinutes: number;
  hasScreening: boolean;
};
export type Terminal = {
  code: TerminalCode;
  name: string;
  lat: number;
  lng: number;
  checkInMinutesWithBag: number;
  checkInMinutesWithoutBag: number;
  /** Minutes before the scheduled departure. */
  bagDropCutoffMinutes: number;
  bagDropCutoffMinutesToUsa: number;
  typicalScreeningMinutes: number;
  /** Minutes from landing to the arrivals hall. */
  arrivalsHallMinutes: number;
  gateRanges: GateRange[];
};
export type Airport = {
  terminals: Terminal[];
};
export type FlightDirection = 'departure' | 'arrival';
export type FlightStatus =
  'scheduled' | 'delayed' | 'active' | 'landed' | 'cancelled' | 'diverted' | 'incident';
export type FlightChangeEvent =
  | {
      /** Increases with every event. */
      id: number;
      flightId: string;
      occurredAt: string;
      field: 'status';
      previousValue: FlightStatus;
      value: FlightStatus;
    }
  | {
      /** Increases with every event. */
      id: number;
      flightId: string;
      occurredAt: string;
      field: 'scheduled' | 'estimated';
      previousValue: string | null;
      value: string | null;
    }
  | {
      /** Increases with every event. */
      id: number;
      flightId: string;
      occurredAt: string;
      field: 'terminal' | 'gate' | 'baggageBelt';
      previousValue: string | null;
      value: string;
    };
export type FlightDetail = {
  id: string;
  direction: FlightDirection;
  flightIata: string;
  codeshareIatas: string[];
  airlineName: string;
  otherAirportIata: string;
  otherAirportName: string;
  otherAirportCity: string;
  otherAirportCountryCode: string | null;
  isInternational: boolean;
  scheduled: string;
  /** Null while the flight is on schedule. */
  estimated: string | null;
  actual: string | null;
  terminal: string | null;
  gate: string | null;
  baggageBelt: string | null;
  status: FlightStatus;
  /** Matched by prefix against a normalised query. */
  searchTerms: string[];
  /** Strictly increases with every change to this flight. */
  updatedAt: string;
  /** Oldest first. */
  statusHistory: FlightChangeEvent[];
  /** Time of the last successful feed poll. Data age is measured from it. */
  feedUpdatedAt: string | null;
};
export type FlightEvent = {
  event: 'flight';
  data: FlightDetail;
};
export type ScreeningTime = {
  terminal: TerminalCode;
  waitMin: number;
  updatedAt: string;
};
export type ScreeningEvent = {
  event: 'screening';
  data: ScreeningTime;
};
export type HeartbeatEvent = {
  event: 'heartbeat';
  data: {};
};
export type ServerEvent = FlightEvent | ScreeningEvent | HeartbeatEvent;
export type Flight = {
  id: string;
  direction: FlightDirection;
  flightIata: string;
  codeshareIatas: string[];
  airlineName: string;
  otherAirportIata: string;
  otherAirportName: string;
  otherAirportCity: string;
  otherAirportCountryCode: string | null;
  isInternational: boolean;
  scheduled: string;
  /** Null while the flight is on schedule. */
  estimated: string | null;
  actual: string | null;
  terminal: string | null;
  gate: string | null;
  baggageBelt: string | null;
  status: FlightStatus;
  /** Matched by prefix against a normalised query. */
  searchTerms: string[];
  /** Strictly increases with every change to this flight. */
  updatedAt: string;
};
export type FlightBoard = {
  direction: FlightDirection;
  date: string;
  flights: Flight[];
  /** Time of the last successful feed poll. Data age is measured from it. */
  feedUpdatedAt: string | null;
  /** False when `flights` may be incomplete or empty. */
  isScheduleAvailable: boolean;
  /** The last date that has a schedule; at least today. */
  lastScheduleDate: string;
};
export type OutletCategory = 'food' | 'duty_free' | 'tax_free' | 'retail';
export type OpeningInterval = {
  /** The opening day: 1 is Monday, 7 is Sunday. */
  weekday: number;
  /** Auckland time as `HH:mm`. */
  opens: string;
  /** Auckland time as `HH:mm`. */
  closes: string;
};
export type OutletArtwork =
  | 'bakery'
  | 'bar'
  | 'beauty'
  | 'books'
  | 'burger'
  | 'chocolate'
  | 'clothing'
  | 'coffee'
  | 'convenience'
  | 'electronics'
  | 'flowers'
  | 'gifts'
  | 'honey'
  | 'ice_cream'
  | 'jewellery'
  | 'juice'
  | 'luggage'
  | 'noodles'
  | 'pharmacy'
  | 'pizza'
  | 'salad'
  | 'seafood'
  | 'sushi'
  | 'toys'
  | 'wine';
export type OutletColor =
  'amber' | 'berry' | 'clay' | 'forest' | 'ocean' | 'plum' | 'slate' | 'teal';
export type Outlet = {
  id: string;
  name: string;
  /** What it sells, in a word or two, such as `Coffee`. */
  specialty: string;
  category: OutletCategory;
  description: string;
  terminal: TerminalCode;
  airside: boolean;
  locationDescription: string;
  /** Null in a hall that leads to every gate. */
  nearestGate: number | null;
  lat: number;
  lng: number;
  hours: OpeningInterval[];
  isTemporarilyClosed: boolean;
  /** The length of a typical visit. */
  visitMinutes: number;
  artwork: OutletArtwork;
  color: OutletColor;
};
export type OutletList = {
  outlets: Outlet[];
};
export type Tier = 'Base' | 'Silver' | 'Gold' | 'Platinum';
export type NextTier = {
  tier: Tier;
  tierPointsNeeded: number;
  /** From 0 at the current tier’s threshold to 1 at the next. */
  progress: number;
};
export type BenefitIcon =
  'car_wash' | 'coffee' | 'fast_track' | 'gift' | 'lounge' | 'luggage' | 'parking' | 'valet';
export type MemberBenefit = {
  id: string;
  title: string;
  description: string;
  icon: BenefitIcon;
  usesPerYear: number;
  /** Uses in the current Auckland calendar year. */
  usedCount: number;
};
export type RewardCodeState = 'active' | 'redeemed' | 'expired';
export type BenefitPass = {
  id: string;
  code: string;
  state: RewardCodeState;
  createdAt: string;
  /** The last instant at which the code is valid. */
  expiresAt: string;
  redeemedAt: string | null;
  title: string;
  description: string;
  icon: BenefitIcon;
  benefitId: string;
};
export type Voucher = {
  id: string;
  code: string;
  state: RewardCodeState;
  createdAt: string;
  /** The last instant at which the code is valid. */
  expiresAt: string;
  redeemedAt: string | null;
  valueCents: number;
  pointsCost: number;
};
export type VoucherDenomination = {
  valueCents: number;
  pointsCost: number;
  /** 0 when the balance covers `pointsCost`. */
  pointsShortfall: number;
};
export type Rewards = {
  tier: Tier;
  pointsBalance: number;
  tierPoints: number;
  nextTier: NextTier | null;
  benefits: MemberBenefit[];
  /** Active passes only. */
  benefitPasses: BenefitPass[];
  vouchers: Voucher[];
  denominations: VoucherDenomination[];
  voucherValidityMonths: number;
};
export type TierBenefit = {
  id: string;
  title: string;
  description: string;
  icon: BenefitIcon;
  usesPerYear: number;
};
export type TierDetail = {
  tier: Tier;
  minTierPoints: number;
  benefits: TierBenefit[];
};
export type TierList = {
  tiers: TierDetail[];
};
export type PointsReason = 'earn' | 'convert' | 'adjust';
export type PointsTransaction = {
  id: string;
  delta: number;
  reason: PointsReason;
  description: string;
  createdAt: string;
};
export type PointsTransactionPage = {
  transactions: PointsTransaction[];
  nextCursor: number | null;
};
export type Offer = {
  id: string;
  outletId: string | null;
  title: string;
  description: string;
  minTier: Tier;
  validTo: string;
};
export type OfferList = {
  offers: Offer[];
};
export type ConversionRequest = {
  valueCents: 2000;
};
export type ScreeningTimeList = {
  screeningTimes: ScreeningTime[];
};
export type TravelTime = {
  durationMinutes: number;
  /** `live` only when live speeds were used. */
  source: 'live' | 'estimate';
  isHeavyTraffic: boolean;
  /** The routing provider failed, so a last known value is better than this one. */
  isFallback: boolean;
  updatedAt: string;
};
export type TravelTimeRequest = {
  lat: number;
  lng: number;
  mode: 'drive' | 'dropoff' | 'transit';
  terminal: TerminalCode;
  /** A time that can no longer be met means leaving now. */
  arriveAt: string;
};
export const {
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useGetAirportQuery,
  useLazyGetAirportQuery,
  useStreamEventsQuery,
  useLazyStreamEventsQuery,
  useListFlightsQuery,
  useLazyListFlightsQuery,
  useGetFlightQuery,
  useLazyGetFlightQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  usePingQuery,
  useLazyPingQuery,
  useListOutletsQuery,
  useLazyListOutletsQuery,
  useGetRewardsQuery,
  useLazyGetRewardsQuery,
  useListTiersQuery,
  useLazyListTiersQuery,
  useListPointsTransactionsQuery,
  useLazyListPointsTransactionsQuery,
  useListOffersQuery,
  useLazyListOffersQuery,
  useConvertPointsMutation,
  useIssueBenefitPassMutation,
  useListScreeningTimesQuery,
  useLazyListScreeningTimesQuery,
  useEstimateTravelTimeQuery,
  useLazyEstimateTravelTimeQuery,
} = injectedRtkApi;
