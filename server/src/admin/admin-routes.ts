import { auditRoutes } from './audit/audit.controller.js';
import { bookingRoutes } from './bookings/bookings.controller.js';
import { memberRoutes } from './members/members.controller.js';
import { redemptionRoutes } from './members/redemption.controller.js';
import { overviewRoutes } from './overview/overview.controller.js';
import { outletRoutes } from './records/outlets.controller.js';
import { parkingRoutes } from './records/parking.controller.js';
import { rewardRoutes } from './records/rewards.controller.js';
import { terminalRoutes } from './records/terminals.controller.js';
import { screeningRoutes } from './screening/screening.controller.js';
import { accountRoutes } from './staff/account.controller.js';
import { staffRoutes } from './staff/staff.controller.js';
import type { AdminRoute } from './web/admin-route.js';

export const adminRoutes: AdminRoute[] = [
  ...overviewRoutes,
  ...screeningRoutes,
  ...bookingRoutes,
  ...memberRoutes,
  ...redemptionRoutes,
  ...outletRoutes,
  ...rewardRoutes,
  ...parkingRoutes,
  ...terminalRoutes,
  ...staffRoutes,
  ...accountRoutes,
  ...auditRoutes,
];
