import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    previewAccountDeletion: build.query<
      PreviewAccountDeletionApiResponse,
      PreviewAccountDeletionApiArg
    >({
      query: () => ({ url: `/me/deletion-preview` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: queryArg => ({ url: `/me`, method: 'DELETE', body: queryArg.accountDeletion }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg.profileUpdate }),
    }),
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
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: queryArg => ({ url: `/auth/signup`, method: 'POST', body: queryArg.signUpRequest }),
    }),
    verifySignUp: build.mutation<VerifySignUpApiResponse, VerifySignUpApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.signUpVerification,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({ url: `/auth/login`, method: 'POST', body: queryArg.credentials }),
    }),
    refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
      query: queryArg => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshTokenRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: queryArg => ({
        url: `/auth/logout`,
        method: 'POST',
        body: queryArg.refreshTokenRequest,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: queryArg => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    confirmPasswordReset: build.mutation<
      ConfirmPasswordResetApiResponse,
      ConfirmPasswordResetApiArg
    >({
      query: queryArg => ({
        url: `/auth/password-reset/confirm`,
        method: 'POST',
        body: queryArg.passwordReset,
      }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: queryArg => ({ url: `/me/password`, method: 'PUT', body: queryArg.passwordChange }),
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
    listFollows: build.query<ListFollowsApiResponse, ListFollowsApiArg>({
      query: () => ({ url: `/follows` }),
    }),
    saveFollow: build.mutation<SaveFollowApiResponse, SaveFollowApiArg>({
      query: queryArg => ({
        url: `/follows/${encodeURIComponent(String(queryArg.flightId))}`,
        method: 'PUT',
        body: queryArg.followUpdate,
      }),
    }),
    deleteFollow: build.mutation<DeleteFollowApiResponse, DeleteFollowApiArg>({
      query: queryArg => ({
        url: `/follows/${encodeURIComponent(String(queryArg.flightId))}`,
        method: 'DELETE',
        params: {
          deletedAt: queryArg.deletedAt,
        },
      }),
    }),
    mergeTrips: build.mutation<MergeTripsApiResponse, MergeTripsApiArg>({
      query: queryArg => ({ url: `/follows/merge`, method: 'POST', body: queryArg.body }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    ping: build.query<PingApiResponse, PingApiArg>({
      query: () => ({ url: `/ping` }),
    }),
    listItineraries: build.query<ListItinerariesApiResponse, ListItinerariesApiArg>({
      query: () => ({ url: `/itineraries` }),
    }),
    saveItinerary: build.mutation<SaveItineraryApiResponse, SaveItineraryApiArg>({
      query: queryArg => ({
        url: `/itineraries/${encodeURIComponent(String(queryArg.flightId))}`,
        method: 'PUT',
        body: queryArg.itinerary,
      }),
    }),
    deleteItinerary: build.mutation<DeleteItineraryApiResponse, DeleteItineraryApiArg>({
      query: queryArg => ({
        url: `/itineraries/${encodeURIComponent(String(queryArg.flightId))}`,
        method: 'DELETE',
        params: {
          deletedAt: queryArg.deletedAt,
        },
      }),
    }),
    listOutlets: build.query<ListOutletsApiResponse, ListOutletsApiArg>({
      query: () => ({ url: `/outlets` }),
    }),
    getParkingCatalogue: build.query<GetParkingCatalogueApiResponse, GetParkingCatalogueApiArg>({
      query: () => ({ url: `/parking/products` }),
    }),
    quoteParking: build.query<QuoteParkingApiResponse, QuoteParkingApiArg>({
      query: queryArg => ({
        url: `/parking/quotes`,
        method: 'POST',
        body: queryArg.parkingQuoteRequest,
      }),
    }),
    suggestParkingExit: build.query<SuggestParkingExitApiResponse, SuggestParkingExitApiArg>({
      query: queryArg => ({
        url: `/parking/exit-suggestion`,
        params: {
          productId: queryArg.productId,
          returnFlightId: queryArg.returnFlightId,
        },
      }),
    }),
    listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
      query: () => ({ url: `/bookings` }),
    }),
    createBooking: build.mutation<CreateBookingApiResponse, CreateBookingApiArg>({
      query: queryArg => ({
        url: `/bookings`,
        method: 'POST',
        body: queryArg.createBookingRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
    }),
    updateBooking: build.mutation<UpdateBookingApiResponse, UpdateBookingApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateBookingRequest,
      }),
    }),
    createPaymentIntent: build.mutation<CreatePaymentIntentApiResponse, CreatePaymentIntentApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}/payment-intent`,
        method: 'POST',
      }),
    }),
    abandonPayment: build.mutation<AbandonPaymentApiResponse, AbandonPaymentApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}/payment-intent`,
        method: 'DELETE',
      }),
    }),
    confirmBooking: build.mutation<ConfirmBookingApiResponse, ConfirmBookingApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}/confirm`,
        method: 'POST',
      }),
    }),
    cancelBooking: build.mutation<CancelBookingApiResponse, CancelBookingApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: 'POST',
      }),
    }),
    quoteExtension: build.query<QuoteExtensionApiResponse, QuoteExtensionApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}/extension-quote`,
        params: {
          exitAt: queryArg.exitAt,
        },
      }),
    }),
    extendBooking: build.mutation<ExtendBookingApiResponse, ExtendBookingApiArg>({
      query: queryArg => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}/extensions`,
        method: 'POST',
        body: queryArg.extendBookingRequest,
        headers: {
          'idempotency-key': queryArg['idempotency-key'],
        },
      }),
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
export type PreviewAccountDeletionApiResponse = /** status 200 Success */ AccountDeletionPreview;
export type PreviewAccountDeletionApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletion: AccountDeletion;
};
export type GetProfileApiResponse = /** status 200 Success */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Success */ User;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type SearchAddressesApiResponse = /** status 200 Success */ AddressMatchList;
export type SearchAddressesApiArg = {
  addressSearchRequest: AddressSearchRequest;
};
export type GetAirportApiResponse = /** status 200 Success */ Airport;
export type GetAirportApiArg = void;
export type SignUpApiResponse = unknown;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type VerifySignUpApiResponse = /** status 200 Success */ Session;
export type VerifySignUpApiArg = {
  signUpVerification: SignUpVerification;
};
export type SignInApiResponse = /** status 200 Success */ Session;
export type SignInApiArg = {
  credentials: Credentials;
};
export type RefreshSessionApiResponse = /** status 200 Success */ Session;
export type RefreshSessionApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse = /** status 200 Success */ Session;
export type ConfirmPasswordResetApiArg = {
  passwordReset: PasswordReset;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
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
export type ListFollowsApiResponse = /** status 200 Success */ {
  follows: Follow[];
};
export type ListFollowsApiArg = void;
export type SaveFollowApiResponse = unknown;
export type SaveFollowApiArg = {
  flightId: string;
  followUpdate: FollowUpdate;
};
export type DeleteFollowApiResponse = unknown;
export type DeleteFollowApiArg = {
  flightId: string;
  /** When the user deleted the record. A later edit wins. Defaults to now. */
  deletedAt?: string;
};
export type MergeTripsApiResponse = /** status 200 Success */ Trips;
export type MergeTripsApiArg = {
  body: {
    follows: Follow[];
    itineraries: Itinerary[];
  };
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type PingApiResponse = unknown;
export type PingApiArg = void;
export type ListItinerariesApiResponse = /** status 200 Success */ {
  itineraries: Itinerary[];
};
export type ListItinerariesApiArg = void;
export type SaveItineraryApiResponse = unknown;
export type SaveItineraryApiArg = {
  flightId: string;
  itinerary: Itinerary;
};
export type DeleteItineraryApiResponse = unknown;
export type DeleteItineraryApiArg = {
  flightId: string;
  /** When the user deleted the record. A later edit wins. Defaults to now. */
  deletedAt?: string;
};
export type ListOutletsApiResponse = /** status 200 Success */ OutletList;
export type ListOutletsApiArg = void;
export type GetParkingCatalogueApiResponse = /** status 200 Success */ ParkingCatalogue;
export type GetParkingCatalogueApiArg = void;
export type QuoteParkingApiResponse = /** status 200 Success */ ParkingQuote;
export type QuoteParkingApiArg = {
  parkingQuoteRequest: ParkingQuoteRequest;
};
export type SuggestParkingExitApiResponse = /** status 200 Success */ ParkingExitSuggestion;
export type SuggestParkingExitApiArg = {
  productId: string;
  returnFlightId: string;
};
export type ListBookingsApiResponse = /** status 200 Success */ BookingList;
export type ListBookingsApiArg = void;
export type CreateBookingApiResponse = /** status 201 Success */ Booking;
export type CreateBookingApiArg = {
  /** A request repeated with this key returns the first result. */
  'idempotency-key': string;
  createBookingRequest: CreateBookingRequest;
};
export type UpdateBookingApiResponse = /** status 200 Success */ Booking;
export type UpdateBookingApiArg = {
  id: string;
  updateBookingRequest: UpdateBookingRequest;
};
export type CreatePaymentIntentApiResponse = /** status 200 Success */ PaymentIntent;
export type CreatePaymentIntentApiArg = {
  id: string;
};
export type AbandonPaymentApiResponse = unknown;
export type AbandonPaymentApiArg = {
  id: string;
};
export type ConfirmBookingApiResponse = /** status 200 Success */ Booking;
export type ConfirmBookingApiArg = {
  id: string;
};
export type CancelBookingApiResponse = /** status 200 Success */ Booking;
export type CancelBookingApiArg = {
  id: string;
};
export type QuoteExtensionApiResponse = /** status 200 Success */ ExtensionQuote;
export type QuoteExtensionApiArg = {
  id: string;
  exitAt: string;
};
export type ExtendBookingApiResponse = /** status 200 Success */ Booking;
export type ExtendBookingApiArg = {
  id: string;
  /** A request repeated with this key returns the first result. */
  'idempotency-key': string;
  extendBookingRequest: ExtendBookingRequest;
};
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
export type ParkingKind = 'short' | 'long' | 'valet';
export type ParkingLineItem = {
  label: string;
  amountCents: number;
};
export type BookingState = 'pending' | 'confirmed' | 'cancelled' | 'refunded' | 'completed';
export type PendingPayment = {
  amountCents: number;
  expiresAt: string;
  /** The gateway has the payment, and no result yet. */
  isProcessing: boolean;
  /** Set if the payment is for an extension. */
  extendedExitAt: string | null;
};
export type ReturnFlight = {
  id: string;
  flightIata: string;
  originName: string;
  landsAt: string;
  /** Cancelled or diverted, so `landsAt` no longer applies. */
  isDisrupted: boolean;
  landsAfterExit: boolean;
  suggestedExitAt: string;
};
export type Booking = {
  id: string;
  userId: string | null;
  itineraryId: string | null;
  flightId: string | null;
  productId: string;
  productName: string;
  productKind: ParkingKind;
  transferMinutes: number;
  entryAt: string;
  exitAt: string;
  plate: string | null;
  groomingIds: string[];
  totalCents: number;
  /** Included in `totalCents`. */
  gstCents: number;
  billableDayCount: number;
  lineItems: ParkingLineItem[];
  /** Cancelling at or after this instant is refused. */
  cancellableUntil: string;
  currency: 'NZD';
  paymentRef: string | null;
  code: string;
  state: BookingState;
  pendingPayment: PendingPayment | null;
  returnFlight: ReturnFlight | null;
};
export type AccountDeletionPreview = {
  /** Cancelled and refunded in full. */
  refundedBookings: Booking[];
  refundTotalCents: number;
  /** Kept until exit. The code is emailed. */
  parkedBookings: Booking[];
  pointsBalance: number;
  activeVoucherCount: number;
  activeVoucherValueCents: number;
  followCount: number;
  itineraryCount: number;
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
export type AccountDeletion = {
  password: string;
};
export type Tier = 'Base' | 'Silver' | 'Gold' | 'Platinum';
export type User = {
  id: string;
  email: string;
  name: string;
  phone: string | null;
  savedPlates: string[];
  /** Whether changes to followed flights are emailed. */
  emailAlertsOn: boolean;
  memberNumber: string;
  tier: Tier;
  pointsBalance: number;
  tierPoints: number;
  createdAt: string;
};
export type ProfileUpdate = {
  name?: string;
  /** Null or an empty string removes the number. */
  phone?: string | null;
  savedPlates?: string[];
  emailAlertsOn?: boolean;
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
export type SignUpRequest = {
  email: string;
  password: string;
  name: string;
};
export type Session = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type SignUpVerification = {
  email: string;
  code: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordReset = {
  email: string;
  code: string;
  password: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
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
export type Follow = {
  flightId: string;
  /** Whether changes to the flight cause alerts. */
  notify: boolean;
  createdAt: string;
};
export type FollowUpdate = {
  notify?: boolean;
  /** When the user followed the flight. A later unfollow wins. Defaults to now. */
  createdAt?: string;
};
export type ItineraryStep = {
  /** Unique within the itinerary. */
  id: string;
  /** `arrival` is a pick-up's time from landing to the arrivals hall. */
  type:
    | 'travel'
    | 'parking'
    | 'checkin'
    | 'screening'
    | 'shop'
    | 'dine'
    | 'walk'
    | 'custom'
    | 'arrival';
  /** The user's value if `source` is `user`; otherwise the value at the last edit. */
  minutes: number;
  /** An outlet id or a parking booking id. */
  refId: string | null;
  /** The name of an outlet or custom step. */
  label: string | null;
  order: number;
  source: 'live' | 'estimate' | 'user';
  /** When the user marked the step as done. */
  completedAt: string | null;
};
export type Itinerary = {
  id: string;
  /** An arrival makes the itinerary a pick-up. */
  flightId: string;
  startLat: number | null;
  startLng: number | null;
  startLabel: string;
  /** `position` is a device location. `none` has no coordinates. */
  startPrecision: 'position' | 'address' | 'street' | 'suburb' | 'none';
  mode: 'drive' | 'dropoff' | 'transit';
  /** Null for a pick-up or an unanswered draft. */
  hasCheckedBag: boolean | null;
  /** Includes the minutes assigned to outlet steps. */
  shoppingDiningMin: number;
  bufferMin: number;
  remindersOn: boolean;
  /** The value at the last edit. The device recalculates it. */
  leaveBy: string;
  /** The value at the last edit. The device recalculates it from the flight's status. */
  state: 'draft' | 'active' | 'departed' | 'cancelled' | 'expired';
  /** When the user marked that they had left. */
  leftAt: string | null;
  steps: ItineraryStep[];
  /** When the user last edited it. The later edit wins a sync. */
  updatedAt: string;
};
export type Trips = {
  follows: Follow[];
  itineraries: Itinerary[];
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
export type ParkingProduct = {
  id: string;
  name: string;
  description: string;
  kind: ParkingKind;
  ratePerDayCents: number;
  minHours: number;
  /** From the car park to the terminal. */
  transferMinutes: number;
};
export type GroomingPackage = {
  id: string;
  name: string;
  description: string;
  priceCents: number;
};
export type ParkingLimits = {
  minLeadHours: number;
  maxStayDays: number;
  cancellationNoticeHours: number;
  holdMinutes: number;
};
export type ParkingCatalogue = {
  products: ParkingProduct[];
  groomingPackages: GroomingPackage[];
  isPaymentAvailable: boolean;
  limits: ParkingLimits;
};
export type ParkingQuote = {
  totalCents: number;
  /** Included in `totalCents`. */
  gstCents: number;
  billableDayCount: number;
  lineItems: ParkingLineItem[];
  /** Cancelling at or after this instant is refused. */
  cancellableUntil: string;
};
export type ParkingQuoteRequest = {
  productId: string;
  entryAt: string;
  exitAt: string;
  groomingIds?: string[];
};
export type ParkingExitSuggestion = {
  exitAt: string;
};
export type BookingList = {
  bookings: Booking[];
};
export type CreateBookingRequest = {
  productId: string;
  entryAt: string;
  exitAt: string;
  groomingIds?: string[];
  /** Blank or null means none. */
  plate?: string | null;
  /** It need not be on the server yet. */
  itineraryId?: string | null;
  /** The flight that the stay is for. */
  flightId?: string | null;
  returnFlightId?: string | null;
  /** The quoted total. It is compared, never charged. */
  expectedTotalCents: number;
};
export type UpdateBookingRequest = {
  /** Blank or null means none. */
  plate?: string | null;
  returnFlightId?: string | null;
};
export type PaymentIntent = {
  id: string;
};
export type ExtensionQuote = {
  /** Due now. Zero if the days already paid cover the stay. */
  amountCents: number;
  addedDayCount: number;
  /** The booking's total after the extension. */
  totalCents: number;
};
export type ExtendBookingRequest = {
  exitAt: string;
  expectedAmountCents: number;
};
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
  /** The value of a listed denomination. */
  valueCents: number;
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
  usePreviewAccountDeletionQuery,
  useLazyPreviewAccountDeletionQuery,
  useDeleteAccountMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useSearchAddressesQuery,
  useLazySearchAddressesQuery,
  useGetAirportQuery,
  useLazyGetAirportQuery,
  useSignUpMutation,
  useVerifySignUpMutation,
  useSignInMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useChangePasswordMutation,
  useStreamEventsQuery,
  useLazyStreamEventsQuery,
  useListFlightsQuery,
  useLazyListFlightsQuery,
  useGetFlightQuery,
  useLazyGetFlightQuery,
  useListFollowsQuery,
  useLazyListFollowsQuery,
  useSaveFollowMutation,
  useDeleteFollowMutation,
  useMergeTripsMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  usePingQuery,
  useLazyPingQuery,
  useListItinerariesQuery,
  useLazyListItinerariesQuery,
  useSaveItineraryMutation,
  useDeleteItineraryMutation,
  useListOutletsQuery,
  useLazyListOutletsQuery,
  useGetParkingCatalogueQuery,
  useLazyGetParkingCatalogueQuery,
  useQuoteParkingQuery,
  useLazyQuoteParkingQuery,
  useSuggestParkingExitQuery,
  useLazySuggestParkingExitQuery,
  useListBookingsQuery,
  useLazyListBookingsQuery,
  useCreateBookingMutation,
  useUpdateBookingMutation,
  useCreatePaymentIntentMutation,
  useAbandonPaymentMutation,
  useConfirmBookingMutation,
  useCancelBookingMutation,
  useQuoteExtensionQuery,
  useLazyQuoteExtensionQuery,
  useExtendBookingMutation,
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
