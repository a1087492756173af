import { z } from 'zod';
import { parseInput } from '../../http/parse-input.js';
import { listAllStaff } from '../staff/staff.service.js';
import { OPERATORS, type AdminRoute } from '../web/admin-route.js';
import { auditAreaSchema } from './audit.dto.js';
import { listAuditEntries } from './audit.service.js';

const auditQuerySchema = z.object({
  area: auditAreaSchema.optional(),
  staffId: z.uuid().optional(),
  cursor: z.coerce.number().int().positive().optional(),
});

export const auditRoutes: AdminRoute[] = [
  {
    method: 'get',
    path: '/audit',
    roles: OPERATORS,
    async handle({ context: { database }, query }) {
      const filter = parseInput(auditQuerySchema, query, 'query');
      const page = await listAuditEntries(database, filter);
      const staffAccounts = await listAllStaff(database);
      return {
        view: 'audit',
        data: { page, filter, staffAccounts, areas: auditAreaSchema.options },
      };
    },
  },
];
