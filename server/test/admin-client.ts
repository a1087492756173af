import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { listAuditEntries } from '../src/admin/audit/audit.service.js';
import { staffStore } from '../src/admin/staff/staff.service.js';
import { createTestContext } from './test-context.js';

export const STAFF_PASSWORD = 'correct horse battery';

export function createStaff(context, values = {}) {
  return context.database.transaction(transaction =>
    staffStore.insert(transaction, {
      name: 'Aroha Ngata',
      email: `staff-${randomUUID()}@example.com`,
      role: 'operator',
      password: STAFF_PASSWORD,
      ...values,
    }),
  );
}

/** Returns the `value` attribute of the first input named `name`, still HTML-escaped. */
export function getInputValue(response, name) {
  const [input] = response.text.match(new RegExp(`<input[^>]*name="${name}"[^>]*>`)) ?? [];
  return input?.match(/value="([^"]*)"/)[1];
}

/** Returns the page's main content with its tags removed, still HTML-escaped. */
export function getPageText(response) {
  const main = response.text.slice(response.text.indexOf('<main'));
  return main.replace(/<[^>]+>/g, '').replace(/\s+/g, ' ');
}

/** Acts as one browser: it keeps the session cookie and sends the CSRF token with each form. */
export async function createAdminClient({ baseUrl }) {
  const agent = supertest.agent(baseUrl);
  const client = {
    agent,
    csrfToken: getInputValue(await agent.get('/admin/sign-in'), 'csrfToken'),
    get: path => agent.get(`/admin${path}`),
    getText: async path => getPageText(await client.get(path).redirects(1)),
    post: (path, values = {}) =>
      agent
        .post(`/admin${path}`)
        .type('form')
        .send({ csrfToken: client.csrfToken, ...values }),
  };
  return client;
}

/** Creates a staff account, and returns a client that is signed in to it. */
export async function signInStaff(testContext, values = {}) {
  const account = await createStaff(testContext.context, values);
  const client = await createAdminClient(testContext);
  await client.post('/sign-in', { email: account.email, password: STAFF_PASSWORD }).expect(303);
  client.csrfToken = getInputValue(await client.get('/account'), 'csrfToken');
  return Object.assign(client, { account });
}

/** A test context with a signed-in operator. */
export async function createAdminContext(createBaseContext = createTestContext) {
  const testContext = await createBaseContext();
  return {
    ...testContext,
    operator: await signInStaff(testContext),
    listAuditEntries: async () => (await listAuditEntries(testContext.context.database, {})).rows,
  };
}
