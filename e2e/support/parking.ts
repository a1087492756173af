import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import type { Booking, CreateBookingRequest } from '../../src/api/generated';
import type { PaymentOutcome } from '../../src/services';
import { pressButton } from './buttons';
import type { TestServer } from './TestServer';

/** Lands at 15:05. */
export const RETURN_FLIGHT_ID = 'NZ102-2027-01-14-arrival';

export function setPaymentOutcome(page: Page, outcome: PaymentOutcome): Promise<void> {
  return page.evaluate(value => window.godwitPreview.payments.nextOutcome.set(value), outcome);
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

/** `day` is a date in the month that the picker opens on, such as "Wed 20 Jan". */
export async function pickTime(page: Page, field: string, day: string, time: string) {
  await pressButton(page, new RegExp(`^Change ${field}`));
  const picker = page.getByRole('dialog');
  await picker.getByRole('radio', { name: day }).click();
  await picker.getByRole('textbox', { name: 'Auckland time' }).fill(time);
  await picker.getByRole('button', { name: 'Confirm' }).click();
  await expect(picker).toBeHidden();
}

/** Goes from a completed form through Payment. */
export async function payFromForm(page: Page, amount: string): Promise<void> {
  await pressButton(page, 'Continue to payment');
  await pressButton(page, `Pay ${amount}`);
}

export async function listGatewayIntents(server: TestServer) {
  return (await server.api.get('/dev/payment-intents')).data.intents;
}

interface Member {
  headers: Record<string, string>;
}

/** Books through the API: by default 72 hours of long stay from 20 Jan, for $60. */
export async function createUnpaidBooking(
  { api }: TestServer,
  { headers }: Member,
  overrides: Partial<CreateBookingRequest> = {},
): Promise<Booking> {
  const request = {
    productId: 'long-stay',
    entryAt: '2027-01-20T10:00:00+13:00',
    exitAt: '2027-01-23T10:00:00+13:00',
    plate: 'KWI482',
    ...overrides,
  };
  const { data: quote } = await api.post('/parking/quotes', request);
  const { data: booking } = await api.post(
    '/bookings',
    { ...request, expectedTotalCents: quote.totalCents },
    { headers: { ...headers, 'Idempotency-Key': randomUUID() } },
  );
  return booking;
}

export async function createPaidBooking(
  server: TestServer,
  { headers }: Member,
  overrides?: Partial<CreateBookingRequest>,
): Promise<Booking> {
  const { api } = server;
  const booking = await createUnpaidBooking(server, { headers }, overrides);
  const { data: intent } = await api.post(
    `/bookings/${booking.id}/payment-intent`,
    {},
    { headers },
  );
  await api.post(`/dev/payment-intents/${intent.id}`, { outcome: 'captured' });
  return (await api.post(`/bookings/${booking.id}/confirm`, {}, { headers })).data;
}
