import {
  buildProblem,
  buildProxyError,
  FakeHttpServer,
  NETWORK_ERROR,
  TIMEOUT_ERROR,
} from '../../test/FakeHttpServer';
import { getErrorMessage, isUnreachableError } from './apiError';
import { createHttpClient } from './httpClient';
import { sendRequest } from './sendRequest';

async function sendBooking(response) {
  const server = new FakeHttpServer().on('POST /bookings', response);
  const httpClient = createHttpClient('https://api.godwit.test');
  httpClient.defaults.adapter = server.adapter;
  const result = await sendRequest(httpClient, {
    url: '/bookings',
    method: 'POST',
    headers: { 'Idempotency-Key': 'key-1' },
    body: { plate: 'XYZ789' },
  });
  return { ...result, request: server.requests[0] };
}

it('sends the headers and the body', async () => {
  const { request } = await sendBooking({});

  expect(request).toMatchObject({
    headers: { 'Idempotency-Key': 'key-1' },
    body: { plate: 'XYZ789' },
  });
});

it('converts a problem document', async () => {
  const errors = [{ field: 'plate', message: 'Enter a plate.' }];

  const { error } = await sendBooking(buildProblem(400, 'validation_failed', { errors }));

  expect(error).toEqual({
    kind: 'response',
    status: 400,
    code: 'validation_failed',
    fieldErrors: errors,
    retryAfterSeconds: null,
  });
});

it('reads Retry-After', async () => {
  const { error } = await sendBooking(
    buildProblem(429, 'rate_limited', {}, { 'retry-after': '30' }),
  );

  expect(error.retryAfterSeconds).toBe(30);
});

it.each([
  [NETWORK_ERROR, 'Can’t reach Godwit. Check your connection and try again.'],
  [TIMEOUT_ERROR, 'Godwit is taking too long to answer. Please try again.'],
  [buildProblem(500, 'internal_error'), 'Something went wrong on our side. Please try again.'],
])('describes failure %# in the user’s words', async (failure, expectedMessage) => {
  const { error } = await sendBooking(failure);

  expect(getErrorMessage(error)).toBe(expectedMessage);
});

it.each([
  ['a network error', true, NETWORK_ERROR],
  ['a timeout', true, TIMEOUT_ERROR],
  ['a proxy’s 502 page', true, buildProxyError(502)],
  ['a proxy’s 504 page', true, buildProxyError(504)],
  ['the server’s own 503', false, buildProblem(503, 'payment_unavailable')],
])('reports %s as unreachable: %s', async (_name, expected, failure) => {
  const { error } = await sendBooking(failure);

  expect(isUnreachableError(error)).toBe(expected);
});
