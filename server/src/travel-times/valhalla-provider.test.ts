import { once } from 'node:events';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestClock } from '../../test/test-clock.js';
import { createValhallaProvider } from './valhalla-provider.js';

const clock = createTestClock('2027-01-12T07:45:00+13:00');
const REQUEST = {
  origin: { lat: -36.85, lng: 174.76 },
  destination: { lat: -37, lng: 174.78 },
  mode: 'drive',
  departAt: new Date('2027-01-12T08:00:30+13:00'),
};

async function startValhalla(handleRoute, timeoutMs = 60_000) {
  const requestBodies = [];
  const app = express().post('/route', express.json(), (request, response) => {
    requestBodies.push(request.body);
    handleRoute(request.body, response);
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { requestBodies, provider: createValhallaProvider(url, clock, timeoutMs) };
}

function respondWithSeconds(liveSeconds, otherSeconds = liveSeconds) {
  return (body, response) => {
    const usesLiveSpeeds = body.costing_options?.auto.speed_types.includes('current') ?? true;
    response.json({ trip: { summary: { time: usesLiveSpeeds ? liveSeconds : otherSeconds } } });
  };
}

describe('Valhalla provider', () => {
  it('sends the departure as Auckland wall time, with a search cutoff', async () => {
    const { provider, requestBodies } = await startValhalla(respondWithSeconds(1200));

    await provider.getRouteDuration(REQUEST);

    expect(requestBodies).toContainEqual({
      locations: [
        { lat: -36.85, lon: 174.76, search_cutoff: 2000 },
        { lat: -37, lon: 174.78, search_cutoff: 2000 },
      ],
      costing: 'auto',
      date_time: { type: 1, value: '2027-01-12T08:00' },
      directions_type: 'none',
    });
  });

  it('is live when live speeds change the duration', async () => {
    const { provider } = await startValhalla(respondWithSeconds(2400, 1200));

    expect(await provider.getRouteDuration(REQUEST)).toEqual({ durationMinutes: 40, isLive: true });
  });

  it('is not live when live speeds change nothing', async () => {
    const { provider } = await startValhalla(respondWithSeconds(1200));

    expect(await provider.getRouteDuration(REQUEST)).toMatchObject({ isLive: false });
  });

  it('makes one request for a departure an hour or more away', async () => {
    const { provider, requestBodies } = await startValhalla(respondWithSeconds(1200));

    await provider.getRouteDuration({ ...REQUEST, departAt: new Date('2027-01-12T08:45+13:00') });

    expect(requestBodies).toHaveLength(1);
  });

  it('routes public transport as multimodal', async () => {
    const { provider, requestBodies } = await startValhalla(respondWithSeconds(4200));

    await provider.getRouteDuration({ ...REQUEST, mode: 'transit' });

    expect(requestBodies).toMatchObject([{ costing: 'multimodal' }]);
  });

  it('rejects with the error code and not the error text', async () => {
    const { provider } = await startValhalla((_, response) =>
      response.status(400).json({ error_code: 171, error: 'No edges near -36.85' }),
    );

    await expect(provider.getRouteDuration(REQUEST)).rejects.toThrow(
      /^Valhalla returned no route \(status 400, error_code 171\)$/,
    );
  });

  it('rejects a response that is not a route', async () => {
    const { provider } = await startValhalla((_, response) => response.send('<html></html>'));

    await expect(provider.getRouteDuration(REQUEST)).rejects.toThrow('status 200');
  });

  it('rejects when the server does not answer within the timeout', async () => {
    const { provider } = await startValhalla(() => {}, 20);

    await expect(provider.getRouteDuration(REQUEST)).rejects.toThrow();
  });
});
