import type { RateLimit } from '../http/rate-limit.js';

/** A high limit, because every traveller on a terminal's Wi-Fi shares one IP address. */
export const AUTH_REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: 'auth_requests',
  maxRequestCount: 600,
  windowSeconds: 60,
};

/** A correct password resets the count. */
export const PASSWORD_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'password_attempts',
  maxRequestCount: 20,
  windowSeconds: 15 * 60,
};

export const CODE_REQUESTS_PER_EMAIL: RateLimit = {
  name: 'code_requests',
  maxRequestCount: 5,
  windowSeconds: 60 * 60,
};

/** Bounds guessing across many codes, each of which has its own attempt limit. */
export const CODE_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'code_attempts',
  maxRequestCount: 30,
  windowSeconds: 24 * 60 * 60,
};
