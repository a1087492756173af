import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { NewAuditEntry } from '../audit/audit.service.js';
import type { FormValues } from '../forms/form.js';
import type { StaffAccount, StaffRole } from '../staff/staff.service.js';

export const OPERATORS: StaffRole[] = ['operator'];
export const ALL_STAFF: StaffRole[] = ['operator', 'retailer'];

export interface AdminRequest {
  context: ServerContext;
  staff: StaffAccount;
  params: FormValues;
  /** Trimmed, and without empty parameters. */
  query: FormValues;
  body: FormValues;
  /** Records a change by `staff` at the current time. */
  writeAuditEntry: (
    transaction: Transaction,
    entry: Omit<NewAuditEntry, 'staffId' | 'createdAt'>,
  ) => Promise<void>;
}

export interface PageResponse {
  /** A template in server/views. */
  view: string;
  data: object;
  status?: number;
}

export interface RedirectResponse {
  /** Relative to `/admin`. */
  redirectPath: string;
  /** Shown once, on the next page. */
  notice?: string;
}

export type AdminResponse = PageResponse | RedirectResponse;

/** A page or action for signed-in staff. The router checks `roles` and the CSRF token. */
export interface AdminRoute {
  method: 'get' | 'post';
  path: string;
  roles: StaffRole[];
  handle: (request: AdminRequest) => AdminResponse | Promise<AdminResponse>;
}
