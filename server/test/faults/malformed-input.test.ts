import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seedAddresses } from '../../dev/seed/addresses.seed.js';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { routes } from '../../src/routes.js';
import { insertFlight } from '../insert-flight.js';
import { createParkingContext, STAY } from '../parking-context.js';
import { createBenefit } from '../rewards-builders.js';
import { createInputArbitrary } from './input-arbitraries.js';

const document = createOpenApiDocument(routes);
const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ path, method, ...operation })),
);
const operationsWithInput = operations.filter(item => item.parameters ?? item.requestBody);

async function createPopulatedContext() {
  const testContext = await createParkingContext();
  const { context, member } = testContext;
  await seedAddresses(context);
  const flight = await insertFlight(context);
  const booking = await testContext.bookAndPay();
  const benefit = await createBenefit(context);
  const knownValues = {
    id: [flight.id, booking.id, benefit.id],
    flightId: [flight.id],
    returnFlightId: [flight.id],
    productId: [STAY.productId],
    email: [member.email, 'unknown@example.com'],
    plate: ['KWI482'],
    savedPlates: [['KWI482']],
  };
  return { ...testContext, knownValues };
}

function createRequestArbitrary({ parameters = [], requestBody }, knownValues) {
  const options = { schemas: document.components.schemas, knownValues };
  const createParameterRecord = location => {
    const entries = parameters
      .filter(parameter => parameter.in === location)
      .map(({ name, schema }) => [
        name,
        createInputArbitrary(schema, name, options).map(encodeValue),
      ]);
    return fc.record(Object.fromEntries(entries));
  };
  const bodySchema = requestBody?.content['application/json'].schema;
  return fc.record({
    pathValues: createParameterRecord('path'),
    queryValues: createParameterRecord('query'),
    body: bodySchema ? createInputArbitrary(bodySchema, 'body', options) : fc.constant(undefined),
  });
}

function encodeValue(value) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

function sendRequest({ api, member }, { method, path }, { pathValues, queryValues = {}, body }) {
  const url = path.replace(/\{(\w+)\}/g, (_, name) => pathValues?.[name] ?? 'id');
  const query = Object.entries(queryValues).map(([name, value]) => `${name}=${value}`);
  return api[method](`${url}?${query.join('&')}`)
    .set({ ...member.headers, 'Idempotency-Key': randomUUID() })
    .type('json')
    .send(JSON.stringify(body));
}

describe('malformed input', () => {
  it.each(operationsWithInput)('causes no server error in $method $path', async operation => {
    const testContext = await createPopulatedContext();
    const requestArbitrary = createRequestArbitrary(operation, testContext.knownValues);

    await fc.assert(
      fc.asyncProperty(requestArbitrary, async request => {
        const { status, text } = await sendRequest(testContext, operation, request);
        expect(status, testContext.logLines.slice(-2).join('')).toBeLessThan(500);
        expect(text).not.toMatch(/\bat .+\.[jt]s:\d+/);
      }),
      { seed: 20270112, numRuns: 80, endOnFailure: true },
    );
  });

  it('of more than 100 kB is refused by every operation with a body', async () => {
    const testContext = await createParkingContext();
    const body = { padding: 'a'.repeat(103_000) };

    const statuses = new Set();
    for (const operation of operations.filter(({ requestBody }) => requestBody)) {
      statuses.add((await sendRequest(testContext, operation, { body })).status);
    }

    expect(statuses).toEqual(new Set([413]));
  });
});
