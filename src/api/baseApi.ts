import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { AppServices } from '../services';
import type { ApiError } from './apiError';
import type { ApiRequest } from './sendRequest';
import { sendWithAuthentication } from './tokenRefresh';

// `createStore` passes the services as the thunk middleware's extra argument.
const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, queryApi) =>
  sendWithAuthentication(request, queryApi.extra as AppServices, queryApi);

/** `generated.ts` injects every endpoint and exports the result as `api`. */
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
