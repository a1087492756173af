import { z } from 'zod';

export const auditAreaSchema = z.enum([
  'screening',
  'bookings',
  'members',
  'outlets',
  'rewards',
  'parking',
  'terminals',
  'staff',
  'system',
]);

export type AuditArea = z.output<typeof auditAreaSchema>;

/** One field of a change, as staff read it. */
export interface AuditDetail {
  label: string;
  previousValue?: string;
  value: string;
}
