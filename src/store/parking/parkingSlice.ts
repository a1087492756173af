import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { isApiError } from '../../api/apiError';
import { api, type Booking, type ParkingCatalogue } from '../../api/generated';
import { persistSlice } from '../persistSlice';
import { reuseUnchangedParts } from '../reuseUnchangedParts';
import { signedOut } from '../session/sessionActions';

export interface ParkingState {
  catalogue: ParkingCatalogue | null;
  bookingsById: Record<string, Booking>;
  /** When the member's whole list was last fetched; null before the first time. */
  bookingsFetchedAt: string | null;
  /** The list request whose response is still current. A later change to a booking clears it. */
  listRequestId: string | null;
}

const initialState: ParkingState = {
  catalogue: null,
  bookingsById: {},
  bookingsFetchedAt: null,
  listRequestId: null,
};

const { endpoints } = api;

const isBookingResponse = isAnyOf(
  endpoints.createBooking.matchFulfilled,
  endpoints.updateBooking.matchFulfilled,
  endpoints.confirmBooking.matchFulfilled,
  endpoints.cancelBooking.matchFulfilled,
  endpoints.extendBooking.matchFulfilled,
);

const isPaymentFailure = isAnyOf(
  endpoints.confirmBooking.matchRejected,
  endpoints.abandonPayment.matchRejected,
);

/** Mirrors the server: an unpaid booking is deleted, and an unpaid extension is dropped. */
function removePendingPayment(state: ParkingState, bookingId: string): void {
  const booking = state.bookingsById[bookingId];
  if (booking?.state === 'pending') delete state.bookingsById[bookingId];
  else if (booking) booking.pendingPayment = null;
  state.listRequestId = null;
}

const parkingSlice = createSlice({
  name: 'parking',
  initialState,
  reducers: {
    bookingsFetched(state, action: PayloadAction<{ fetchedAt: string }>) {
      state.bookingsFetchedAt = action.payload.fetchedAt;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, ({ catalogue }) => ({ ...initialState, catalogue }))
      .addMatcher(endpoints.getParkingCatalogue.matchFulfilled, (state, { payload }) => {
        state.catalogue = reuseUnchangedParts(state.catalogue, payload);
      })
      .addMatcher(endpoints.listBookings.matchPending, (state, { meta }) => {
        state.listRequestId = meta.requestId;
      })
      .addMatcher(endpoints.listBookings.matchFulfilled, (state, { meta, payload }) => {
        if (meta.requestId !== state.listRequestId) return;
        const bookingsById = Object.fromEntries(
          payload.bookings.map(booking => [booking.id, booking]),
        );
        state.bookingsById = reuseUnchangedParts(state.bookingsById, bookingsById);
      })
      .addMatcher(isBookingResponse, (state, { payload }) => {
        state.bookingsById[payload.id] = payload;
        state.listRequestId = null;
      })
      .addMatcher(endpoints.abandonPayment.matchFulfilled, (state, { meta }) => {
        removePendingPayment(state, meta.arg.originalArgs.id);
      })
      .addMatcher(isPaymentFailure, (state, { meta, payload }) => {
        const code = isApiError(payload) ? payload.code : null;
        if (code === 'payment_declined' || code === 'not_found') {
          removePendingPayment(state, meta.arg.originalArgs.id);
        }
      });
  },
});

export const { bookingsFetched } = parkingSlice.actions;

export const createParkingReducer = persistSlice(parkingSlice, {
  version: 1,
  transientKeys: ['listRequestId'],
});
