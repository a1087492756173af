import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';
import { tierSchema } from '../rewards/rewards.dto.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 100;
const MAX_SAVED_PLATE_COUNT = 10;
// 6 to 17 digits, with an optional leading plus sign and the separators that people type.
const PHONE_PATTERN = /^\(?\+?(?:[ ().-]{0,3}\d){6,17}$/;

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: 'That email address is too long.', abort: true })
  .check(z.email('Enter an email address like name@example.com.'));

export const nameSchema = z
  .string('Enter your name.')
  .overwrite(name => name.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(1, 'Enter your name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

/** Removes the direction marks and typographic dashes of a number copied from a contact card. */
function normalizePhone(typedPhone: string): string {
  return typedPhone
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .refine(
    phone => phone === '' || PHONE_PATTERN.test(phone),
    'Enter a phone number like 021 123 4567.',
  );

/** Converts a typed licence plate (`xyz 789`, `XYZ-789`) to its stored form (`XYZ789`). */
export function normalizePlate(typedPlate: string): string {
  return typedPlate.replace(/[\s.\p{Pd}]/gu, '').toUpperCase();
}

export const plateSchema = z
  .string()
  .overwrite(normalizePlate)
  .refine(plate => /^[A-Z0-9]{1,7}$/.test(plate), 'A plate has 1 to 7 letters and numbers.')
  .describe('1 to 7 letters and digits. Case, spaces and hyphens are ignored.');

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    savedPlates: z.array(z.string()),
    emailAlertsOn: z.boolean().describe('Whether changes to followed flights are emailed.'),
    memberNumber: z.string(),
    tier: tierSchema,
    pointsBalance: z.int(),
    tierPoints: z.int(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const profileUpdateSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema.nullable().describe('Null or an empty string removes the number.'),
    savedPlates: z
      .array(plateSchema)
      .overwrite(plates => [...new Set(plates)])
      .max(MAX_SAVED_PLATE_COUNT, `You can save up to ${MAX_SAVED_PLATE_COUNT} plates.`),
    emailAlertsOn: z.boolean(),
  })
  .partial()
  .meta({ id: 'ProfileUpdate' });

export type User = z.output<typeof userSchema>;
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
