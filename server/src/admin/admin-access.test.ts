import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createAdminContext,
  getPageText,
  signInStaff,
} from '../../test/admin-client.js';
import { createMember } from '../../test/create-member.js';
import { createParkingContext } from '../../test/parking-context.js';
import { createTestContext } from '../../test/test-context.js';
import { adminRoutes } from './admin-routes.js';

const postRoutes = adminRoutes.filter(({ method }) => method === 'post');

/** Sends one request per route, and returns the responses by `<method> <path>`. */
async function requestEach(routes, sendRequest) {
  const responses = [];
  for (const { method, path } of routes) {
    const response = await sendRequest(method, path.replace(/:\w+/g, '12345678'));
    responses.push({ route: `${method} ${path}`, response });
  }
  return responses;
}

function listRoutesWhere(responses, predicate) {
  return responses.filter(({ response }) => predicate(response)).map(({ route }) => route);
}

const isNotSentToSignIn = ({ headers }) => !headers.location?.startsWith('/admin/sign-in');
const isNotForbidden = ({ status }) => status !== 403;

describe('every admin route', () => {
  it('sends an anonymous request to sign-in', async () => {
    const client = await createAdminClient(await createTestContext());

    const responses = await requestEach(adminRoutes, (method, path) => client[method](path));

    expect(listRoutesWhere(responses, isNotSentToSignIn)).toEqual([]);
  });

  it('sends a request with a member token to sign-in', async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context);

    const responses = await requestEach(adminRoutes, (method, path) =>
      api[method](`/admin${path}`).set(member.headers),
    );

    expect(listRoutesWhere(responses, isNotSentToSignIn)).toEqual([]);
  });

  it('refuses a retailer, except for purchases, redemption and their own account', async () => {
    const retailer = await signInStaff(await createTestContext(), { role: 'retailer' });

    const responses = await requestEach(adminRoutes, (method, path) => retailer[method](path));

    expect(listRoutesWhere(responses, isNotForbidden)).toEqual([
      'get /members',
      'get /members/:memberNumber',
      'post /members/:memberNumber/purchases',
      'get /redeem',
      'post /redeem',
      'get /',
      'get /account',
      'post /account',
    ]);
  });

  it('refuses a form without a CSRF token', async () => {
    const { operator } = await createAdminContext();

    const responses = await requestEach(postRoutes, (_method, path) =>
      operator.agent.post(`/admin${path}`),
    );

    expect(listRoutesWhere(responses, isNotForbidden)).toEqual([]);
  });

  it("refuses a form with another session's CSRF token", async () => {
    const testContext = await createAdminContext();
    const { csrfToken } = await signInStaff(testContext);

    const responses = await requestEach(postRoutes, (_method, path) =>
      testContext.operator.post(path, { csrfToken }),
    );

    expect(listRoutesWhere(responses, isNotForbidden)).toEqual([]);
  });

  it('answers malformed input without a server error', async () => {
    const { operator, member } = await createAdminContext(createParkingContext);
    const names = 'q code cursor date area staffId version terminal waitMin name email points';
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('\0', '1', 'I', '1e400', '99999999999999999999', '2027-02-30', '%', 'a@\0'),
    );
    const valuesArbitrary = fc.dictionary(fc.constantFrom(...names.split(' ')), textArbitrary);
    const idArbitrary = fc.constantFrom('I', 'valet', '%00', '%E0', member.memberNumber);
    const routeArbitrary = fc.constantFrom(...adminRoutes);

    await fc.assert(
      fc.asyncProperty(routeArbitrary, idArbitrary, valuesArbitrary, async (route, id, values) => {
        const path = route.path.replace(/:\w+/g, id);
        const response = await (route.method === 'get'
          ? operator.get(path).query(values)
          : operator.post(path, values));
        expect(response.status).toBeLessThan(500);
      }),
      { seed: 7, numRuns: 400 },
    );
  });
});

describe('admin pages', () => {
  it('are not cached', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.get('/overview');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('explain an unknown address', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.get('/outlets/unknown').expect(404);

    expect(getPageText(response)).toContain('We couldn’t find that page');
  });

  it('refuse a body over 100 kB', async () => {
    const { operator } = await createAdminContext();

    await operator.post('/offers/new', { description: 'x'.repeat(110_000) }).expect(413);
  });
});
