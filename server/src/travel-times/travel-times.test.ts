import { describe, expect, it, vi } from 'vitest';
import { exhaustRateLimit } from '../../test/exhaust-rate-limit.js';
import { createTestContext } from '../../test/test-context.js';
import { ESTIMATES_PER_IP_ADDRESS } from './travel-times.controller.js';

// 17.4 km from the international terminal: 32 minutes with no traffic, 42 on a weekday morning.
const REQUEST = {
  lat: -36.8485,
  lng: 174.7633,
  mode: 'drive',
  terminal: 'I',
  arriveAt: '2027-01-12T11:00:00+13:00',
};

function createProvider(durationMinutes, isLive) {
  return { getRouteDuration: vi.fn().mockResolvedValue({ durationMinutes, isLive }) };
}

async function requestTravelTime(travelTimeProvider, overrides = {}) {
  const { api, logLines } = await createTestContext({ travelTimeProvider });
  const { status, body } = await api.post('/travel-times').send({ ...REQUEST, ...overrides });
  return { status, body, logLines };
}

describe('POST /travel-times', () => {
  it('returns the typical duration when no provider is configured', async () => {
    const { body } = await requestTravelTime(null);

    expect(body).toEqual({
      durationMinutes: 42,
      source: 'estimate',
      isHeavyTraffic: false,
      isFallback: false,
      updatedAt: '2027-01-11T20:41:00.000Z',
    });
  });

  it('rounds a live duration up', async () => {
    const { body } = await requestTravelTime(createProvider(33.2, true));

    expect(body).toMatchObject({ durationMinutes: 34, source: 'live', isHeavyTraffic: false });
  });

  it('keeps a long live duration and flags heavy traffic', async () => {
    const { body } = await requestTravelTime(createProvider(150, true));

    expect(body).toMatchObject({ durationMinutes: 150, isHeavyTraffic: true });
  });

  it('adds the usual delay to a duration that used no live speeds', async () => {
    const { body } = await requestTravelTime(createProvider(21, false));

    expect(body).toMatchObject({ durationMinutes: 31, source: 'estimate' });
  });

  it('adds no delay to a duration that is already above typical', async () => {
    const { body } = await requestTravelTime(createProvider(50, false));

    expect(body.durationMinutes).toBe(50);
  });

  it('treats a duration over four hours above typical as a failure', async () => {
    const { body } = await requestTravelTime(createProvider(283, true));

    expect(body).toMatchObject({ durationMinutes: 42, source: 'estimate', isFallback: true });
  });

  it('falls back to the typical duration when the provider fails', async () => {
    const { body } = await requestTravelTime({ getRouteDuration: () => Promise.reject(Error()) });

    expect(body).toMatchObject({ durationMinutes: 42, source: 'estimate', isFallback: true });
  });

  it('keeps the position out of the log when the provider fails', async () => {
    const error = Object.assign(new Error('timeout'), { config: { data: REQUEST } });

    const { logLines } = await requestTravelTime({ getRouteDuration: () => Promise.reject(error) });

    expect(logLines.join('\n')).not.toMatch(/36\.8485|174\.7633/);
  });

  it('routes a departure that is the typical duration before arriveAt', async () => {
    const provider = createProvider(30, true);

    await requestTravelTime(provider);

    const [{ departAt }] = provider.getRouteDuration.mock.lastCall;
    expect(departAt).toEqual(new Date('2027-01-12T10:18:00+13:00'));
  });

  it('routes a departure now when arriveAt has passed', async () => {
    const provider = createProvider(30, true);

    await requestTravelTime(provider, { arriveAt: '2027-01-12T03:00:00+13:00' });

    const [{ departAt }] = provider.getRouteDuration.mock.lastCall;
    expect(departAt).toEqual(new Date('2027-01-12T09:41:00+13:00'));
  });

  it('rejects a start more than 400 km away', async () => {
    const { status, body } = await requestTravelTime(null, { lat: -41.29, lng: 174.78 });

    expect({ status, code: body.code }).toEqual({ status: 422, code: 'start_too_far' });
  });

  it('answers 429 to an IP address that has reached its limit', async () => {
    const { api, context } = await createTestContext();
    await exhaustRateLimit(context, ESTIMATES_PER_IP_ADDRESS, '127.0.0.1');

    const response = await api.post('/travel-times').send(REQUEST);

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});
