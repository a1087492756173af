import { createAction } from '@reduxjs/toolkit';

import type { FlightDetail, ListScreeningTimesApiResponse } from '../../api/generated';

/** The stream has opened. It replays nothing, so listeners must refetch what they display. */
export const eventStreamConnected = createAction('events/streamConnected');

export const flightEventReceived = createAction<FlightDetail>('events/flightReceived');

export const screeningEventReceived = createAction<ListScreeningTimesApiResponse>(
  'events/screeningReceived',
);
