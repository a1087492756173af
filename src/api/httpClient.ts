import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Reports a timeout as ETIMEDOUT, which distinguishes it from an aborted request.
    transitional: { clarifyTimeoutError: true },
  });
}
