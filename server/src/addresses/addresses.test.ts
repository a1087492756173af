import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seedAddresses } from '../../dev/seed/addresses.seed.js';
import { exhaustRateLimit } from '../../test/exhaust-rate-limit.js';
import { importAddresses } from '../../test/linz-csv.js';
import { createTestContext } from '../../test/test-context.js';
import { SEARCHES_PER_IP_ADDRESS } from './addresses.controller.js';

const ADDRESSES = [
  ['12 Queen Street, Levin', -40.62, 175.28],
  ['14 Queen Street, Levin', -40.62, 175.28],
  ['16 Queen Street, Levin', -40.62, 175.28],
  ['12 Queen Street, Auckland Central, Auckland', -36.844, 174.766],
  ['301/175 Queen Street, Auckland Central, Auckland', -36.848, 174.764],
  ['40 Queen Street, Northcote Point, Auckland', -36.82, 174.745],
  ['118 Ponsonby Road, Grey Lynn, Auckland', -36.857, 174.748],
  ['300 Ponsonby Road, Ponsonby, Auckland', -36.848, 174.744],
  ['45 Tāmaki Drive, Mission Bay, Auckland', -36.848, 174.83],
  ['20-30 St Heliers Bay Road, Saint Heliers, Auckland', -36.852, 174.857],
  ['7 Kauri Road, Mount Eden, Auckland'],
  ['7A Kauri Road, Mount Eden, Auckland'],
  ['2/7 Kauri Road, Mount Eden, Auckland'],
  ['3 Quarry Lane, Stonefields, Auckland', -36.887, 174.84],
  ['20 Green Lane West, Epsom, Auckland'],
  ['5 Mill Road, Waiuku', -37.25, 174.73],
];

async function createSearchContext() {
  const testContext = await createTestContext();
  await importAddresses(testContext.context.database, ADDRESSES);
  const search = async query => {
    const response = await testContext.api.post('/addresses/search').send({ query }).expect(200);
    return response.body.addresses;
  };
  return { ...testContext, search };
}

describe('POST /addresses/search', () => {
  it('returns the label, position and precision of an address', async () => {
    const { search } = await createSearchContext();

    expect(await search('118 ponsonby rd')).toEqual([
      {
        label: '118 Ponsonby Road, Grey Lynn, Auckland',
        lat: -36.857,
        lng: 174.748,
        matchPrecision: 'address',
      },
    ]);
  });

  it.each([
    ['a missing macron', '45 tamaki dr', '45 Tāmaki Drive'],
    ['one wrong letter', '118 ponsomby road', '118 Ponsonby Road'],
    ['swapped letters', '118 posnonby road', '118 Ponsonby Road'],
    ['a partial last word', '118 pons', '118 Ponsonby Road'],
    ['Saint for St', '20 saint heliers bay rd', '20-30 St Heliers Bay Road'],
    ['a number inside a range', '24 st heliers bay rd st heliers', '20-30 St Heliers Bay Road'],
    ['a suffix', '7a kauri rd mt eden', '7A Kauri Road'],
    ['a name written as one word', '20 greenlane west', '20 Green Lane West'],
    ['the street and its type run together', '118 ponsonbyrd', '118 Ponsonby Road'],
    ['three words run together', '20 stheliersbay rd', '20-30 St Heliers Bay Road'],
    ['a named unit', 'Flat 2, 7 Kauri Road', '2/7 Kauri Road'],
    ['an unlisted unit', '9/7 Kauri Road', '7 Kauri Road'],
    ['a building that lists only units', '175 queen st', '175 Queen Street'],
    ['the neighbouring suburb', '118 Ponsonby Road, Ponsonby', '118 Ponsonby Road'],
    ['Auckland after an outer town', '5 Mill Rd, Waiuku, Auckland 2123, NZ', '5 Mill Road'],
  ])('finds an address typed with %s', async (_, query, expectedAddress) => {
    const { search } = await createSearchContext();

    const [match] = await search(query);

    expect(match.label.split(',')[0]).toBe(expectedAddress);
  });

  it.each([
    ['prefers Auckland', '12 queen st', '12 Queen Street, Auckland Central, Auckland'],
    ['prefers a named town', '12 queen st levin', '12 Queen Street, Levin'],
    [
      'prefers the street with the number',
      '40 queen',
      '40 Queen Street, Northcote Point, Auckland',
    ],
  ])('%s', async (_, query, expectedLabel) => {
    const { search } = await createSearchContext();

    expect((await search(query))[0].label).toBe(expectedLabel);
  });

  it.each([
    ['an unknown number', '999 tamaki dr', 'street', 'Tāmaki Drive, Mission Bay, Auckland'],
    ['an unknown street', '8 Unbuilt Lane, Mt Eden', 'suburb', 'Mount Eden, Auckland'],
    ['a street that only a distant suburb has', '12 Queen Street, Waiuku', 'suburb', 'Waiuku'],
  ])('falls back for %s', async (_, query, matchPrecision, label) => {
    const { search } = await createSearchContext();

    expect((await search(query))[0]).toMatchObject({ label, matchPrecision });
  });

  it.each([
    ['greylynn', 'Grey Lynn, Auckland'],
    ['mteden', 'Mount Eden, Auckland'],
    ['8 Unbuilt Lane, missionbay', 'Mission Bay, Auckland'],
  ])('reads the run-together suburb in "%s"', async (query, expectedLabel) => {
    const { search } = await createSearchContext();

    expect((await search(query))[0].label).toBe(expectedLabel);
  });

  it('does not split a word into parts of two different names', async () => {
    const { search } = await createSearchContext();

    expect(await search('7 kaurimill rd')).toEqual([]);
  });

  it('does not read a street type as the start of a suburb', async () => {
    const { search } = await createSearchContext();

    expect(await search('8 unbuilt st')).toEqual([]);
  });

  it('answers any text, including search operators, without an error', async () => {
    const { search } = await createSearchContext();
    const fragment = fc.oneof(
      fc.constantFrom('queen', 'st', '12', '99999999999', 'flat', '/', ':*', "'", '&', '|', '!'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(fragment, { maxLength: 15 }), async fragments => {
        expect((await search(`${fragments.join(' ')} x`)).length).toBeLessThanOrEqual(5);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('rejects a blank query, naming the field', async () => {
    const { api } = await createTestContext();

    const response = await api.post('/addresses/search').send({ query: ' ' }).expect(400);

    expect(response.body.errors[0].field).toBe('query');
  });

  it('keeps the query out of the log, also when it fails', async () => {
    const { api, context, logLines } = await createSearchContext();
    await context.database.$client.query('drop table address_areas');

    await api.post('/addresses/search').send({ query: '118 ponsonby rd' }).expect(500);

    expect(logLines.join('\n')).not.toMatch(/ponsonby/i);
  });
});

describe('after an IP address has reached the search limit', () => {
  async function searchFrom(ipAddress) {
    const { api, context } = await createTestContext({ environment: { TRUST_PROXY: '1' } });
    await exhaustRateLimit(context, SEARCHES_PER_IP_ADDRESS, '192.0.2.1');
    return api.post('/addresses/search').set('X-Forwarded-For', ipAddress).send({ query: 'queen' });
  }

  it('its next search gets 429 with Retry-After', async () => {
    const response = await searchFrom('192.0.2.1');

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('another address behind the same proxy can search', async () => {
    expect((await searchFrom('192.0.2.2')).status).toBe(200);
  });
});

describe('seedAddresses', () => {
  it('resolves an unlisted address to its suburb', async () => {
    const { api, context } = await createTestContext();
    await seedAddresses(context);

    const response = await api.post('/addresses/search').send({ query: '9 Elm St, Avondale' });

    expect(response.body.addresses[0].label).toBe('Avondale, Auckland');
  });

  it('leaves imported addresses in place', async () => {
    const { context, search } = await createSearchContext();

    await seedAddresses(context);

    expect((await search('5 mill rd'))[0].label).toBe('5 Mill Road, Waiuku');
  });
});
