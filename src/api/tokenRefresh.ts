import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { AppServices } from '../services';
import { sendRequest, type ApiRequest, type ApiResult } from './sendRequest';

export async function sendWithAuthentication(
  request: ApiRequest,
  services: AppServices,
  queryApi: BaseQueryApi,
): Promise<ApiResult> {
  const tokens = await services.tokenStorage.load();
  const headers = tokens
    ? { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` }
    : request.headers;
  return sendRequest(services.httpClient, { ...request, headers }, queryApi.signal);
}
