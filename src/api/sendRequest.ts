import { isAxiosError, type AxiosInstance } from 'axios';

import { toApiError, type ApiError } from './apiError';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export type ApiResult =
  { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

export async function sendRequest(
  httpClient: AxiosInstance,
  { body, ...request }: ApiRequest,
  signal?: AbortSignal,
): Promise<ApiResult> {
  try {
    const response = await httpClient.request<unknown>({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    return { error: toApiError(error) };
  }
}
