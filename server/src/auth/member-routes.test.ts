import { readFileSync } from 'node:fs';
import jwt from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/create-member.js';
import { createTestContext } from '../../test/test-context.js';

const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    method,
    path,
    isMemberRoute: operation.security?.length > 0,
  })),
);

/** Calls every member route and returns those that answer with a status other than 401. */
async function listAcceptingRoutes(api, accessToken) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const acceptingRoutes = [];
  for (const { method, path } of operations.filter(operation => operation.isMemberRoute)) {
    const { status } = await api[method](path.replace(/\{\w+\}/g, 'id')).set(headers);
    if (status !== 401) acceptingRoutes.push(`${method} ${path}`);
  }
  return acceptingRoutes;
}

describe('the member routes in openapi.json', () => {
  it('include every route for personal data', () => {
    const personalPathPattern =
      /^\/(me|follows|itineraries|bookings|rewards(?!\/tiers)|offers|vouchers|benefits)\b/;
    const personalOperations = operations.filter(({ path }) => personalPathPattern.test(path));

    expect(personalOperations.length).toBeGreaterThan(20);
    expect(personalOperations.filter(operation => !operation.isMemberRoute)).toEqual([]);
  });

  it('accept a valid token', async () => {
    const { api, context } = await createTestContext();
    const { accessToken } = await createMember(context);

    expect(await listAcceptingRoutes(api, accessToken)).toHaveLength(
      operations.filter(operation => operation.isMemberRoute).length,
    );
  });

  it('reject a missing token', async () => {
    const { api } = await createTestContext();

    expect(await listAcceptingRoutes(api, undefined)).toEqual([]);
  });

  it('reject an expired token', async () => {
    const { api, clock, context } = await createTestContext();
    const { accessToken } = await createMember(context);

    clock.advanceMinutes(16);

    expect(await listAcceptingRoutes(api, accessToken)).toEqual([]);
  });

  it("reject a deleted member's token", async () => {
    const { api, context } = await createTestContext();
    const { accessToken, headers, password } = await createMember(context);

    await api.delete('/me').set(headers).send({ password }).expect(204);

    expect(await listAcceptingRoutes(api, accessToken)).toEqual([]);
  });

  it('reject a token signed with another key', async () => {
    const { api, context } = await createTestContext();
    const { accessToken } = await createMember(context);

    const resignedToken = jwt.sign(jwt.decode(accessToken), 'another key');

    expect(await listAcceptingRoutes(api, resignedToken)).toEqual([]);
  });
});
