import { describe, expect, it } from 'vitest';
import { createAdminContext, getPageText } from '../../../test/admin-client.js';
import { createMember } from '../../../test/create-member.js';
import { createOffer, createOutlet } from '../../../test/rewards-builders.js';
import { hoursField } from '../forms/hours-field.js';

const OUTLET = {
  name: 'Kōwhai Kitchen',
  specialty: 'Brunch',
  category: 'food',
  description: 'Eggs and coffee.',
  visitMinutes: '20',
  terminal: 'I',
  locationDescription: 'Level 1',
  artwork: 'coffee',
  color: 'amber',
  ...hoursField.toFormValues([{ weekday: 1, opens: '6:30', closes: '09:00' }], 'hours'),
};

const OFFER = {
  title: 'Free muffin',
  description: 'With any coffee.',
  minTier: 'Base',
  validTo: '2027-04-04',
};

const DOMESTIC_TIMINGS = {
  version: 1,
  checkInMinutesWithBag: 12,
  checkInMinutesWithoutBag: 0,
  bagDropCutoffMinutes: 30,
  bagDropCutoffMinutesToUsa: 30,
  typicalScreeningMinutes: 10,
  arrivalsHallMinutes: 10,
  'gateRanges.0.firstGate': 20,
  'gateRanges.0.lastGate': 50,
  'gateRanges.0.walkMinutes': 7,
  'gateRanges.0.hasScreening': 'on',
};

describe('outlets', () => {
  it("publishes a new outlet at the terminal's position", async () => {
    const { operator, api } = await createAdminContext();

    await operator.post('/outlets/new', OUTLET);

    expect((await api.get('/outlets')).body.outlets).toMatchObject([
      {
        name: 'Kōwhai Kitchen',
        lat: -37.0048,
        lng: 174.7828,
        hours: [{ weekday: 1, opens: '06:30', closes: '09:00' }],
      },
    ]);
  });

  it('refuses a latitude without its minus sign', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/outlets/new', { ...OUTLET, lat: '37.0048' });

    expect(getPageText(response)).toContain('Latitude: That is not at the airport.');
  });

  it('refuses a gate of the other terminal', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/outlets/new', { ...OUTLET, nearestGate: '30' });

    expect(getPageText(response)).toContain('Nearest gate: International has gates 1–14, 15–18.');
  });

  it('names the day of an invalid time', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/outlets/new', { ...OUTLET, 'hours.1.0.opens': '26' });

    expect(getPageText(response)).toContain('Monday hours: Enter a time like 06:30.');
  });
});

describe('offers', () => {
  it('ends an offer at the end of its last Auckland day', async () => {
    const { operator, api, context } = await createAdminContext();
    const member = await createMember(context);

    await operator.post('/offers/new', OFFER);

    expect((await api.get('/offers').set(member.headers)).body.offers).toMatchObject([
      { title: 'Free muffin', outletId: null, validTo: '2027-04-04T11:59:59.999Z' },
    ]);
  });

  it('moves an offer between two outlets of one name and terminal', async () => {
    const { operator, api, context } = await createAdminContext();
    const member = await createMember(context);
    const firstOutlet = await createOutlet(context, { locationDescription: 'Check-in hall' });
    const secondOutlet = await createOutlet(context, { locationDescription: 'Near gate 10' });
    const validTo = new Date('2027-04-04T23:59:59.999+12:00');
    const { id } = await createOffer(context, { ...OFFER, validTo, outletId: firstOutlet.id });

    await operator.post(`/offers/${id}`, { ...OFFER, outletId: secondOutlet.id, version: 1 });

    expect((await api.get('/offers').set(member.headers)).body.offers).toMatchObject([
      { outletId: secondOutlet.id },
    ]);
  });

  it('refuses a last day in the past', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/offers/new', { ...OFFER, validTo: '2027-01-11' });

    expect(getPageText(response)).toContain('Last day: Choose today or a later date.');
  });

  it('lets an expired offer be edited without changing its last day', async () => {
    const { operator, context } = await createAdminContext();
    const { id } = await createOffer(context, { validTo: new Date('2026-12-31T23:59:59+13:00') });

    await operator
      .post(`/offers/${id}`, { ...OFFER, validTo: '2026-12-31', version: 1 })
      .expect(303);
  });
});

describe('tier benefits', () => {
  it('gives a new benefit to members of its tier', async () => {
    const { operator, api, context } = await createAdminContext();
    const member = await createMember(context);
    const benefit = { title: 'Coffee', description: 'Any size.', icon: 'coffee', usesPerYear: 2 };

    await operator.post('/benefits/new', { ...benefit, tier: 'Base' });

    expect((await api.get('/rewards').set(member.headers)).body.benefits).toMatchObject([benefit]);
  });
});

describe('parking products', () => {
  it('puts a new product on sale', async () => {
    const { operator, api } = await createAdminContext();
    const product = { name: 'Park and ride', description: 'Shuttle', kind: 'long', minHours: 24 };

    await operator.post('/parking-products/new', {
      ...product,
      ratePerDayCents: '$15',
      transferMinutes: 30,
    });

    expect((await api.get('/parking/products')).body.products).toMatchObject([
      { ...product, ratePerDayCents: 1500, transferMinutes: 30 },
    ]);
  });
});

describe('terminals', () => {
  it('publishes edited timings and gate ranges', async () => {
    const { operator, api } = await createAdminContext();

    await operator.post('/terminals/D', DOMESTIC_TIMINGS);

    expect((await api.get('/airport')).body.terminals[1]).toMatchObject({
      checkInMinutesWithBag: 12,
      gateRanges: [{ firstGate: 20, lastGate: 50, walkMinutes: 7, hasScreening: true }],
    });
  });

  it('refuses overlapping gate ranges', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/terminals/D', {
      ...DOMESTIC_TIMINGS,
      'gateRanges.3.firstGate': 50,
      'gateRanges.3.lastGate': 60,
      'gateRanges.3.walkMinutes': 9,
    });

    expect(getPageText(response)).toContain('Gate range 4: These gates overlap another range.');
  });

  it('refuses a range that ends before it starts', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/terminals/D', {
      ...DOMESTIC_TIMINGS,
      'gateRanges.0.lastGate': 19,
    });

    expect(getPageText(response)).toContain('Gate range 1: Enter a whole number from 20 to 999.');
  });
});
