import { z } from 'zod';

const YEAR_RANGE_PATTERN = /^20\d\d-/;
const YEAR_RANGE_ERROR = { error: 'The year must be from 2000 to 2099.', abort: true };

/** An ISO 8601 instant with an offset. It stays a string; convert it with `new Date`. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(value => YEAR_RANGE_PATTERN.test(value), YEAR_RANGE_ERROR);

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date({ abort: true })
  .refine(value => YEAR_RANGE_PATTERN.test(value), YEAR_RANGE_ERROR);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
