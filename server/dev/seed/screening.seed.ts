import type { ServerContext } from '../../src/context.js';
import { publishScreeningTime } from '../../src/screening/screening.service.js';

export async function seedScreening({ database, clock }: ServerContext): Promise<void> {
  await publishScreeningTime(database, { terminal: 'I', waitMin: 14, updatedAt: clock.now() });
  await publishScreeningTime(database, { terminal: 'D', waitMin: 4, updatedAt: clock.now() });
}
