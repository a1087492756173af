import type { ServerContext } from '../../src/context.js';
import { groomingPackages, parkingProducts } from '../../src/parking/parking.table.js';

const PRODUCTS: (typeof parkingProducts.$inferInsert)[] = [
  {
    id: 'short-stay',
    name: 'Short stay',
    description: 'Covered, steps from check-in',
    kind: 'short',
    ratePerDayCents: 4900,
    minHours: 1,
    transferMinutes: 5,
  },
  {
    id: 'long-stay',
    name: 'Long stay',
    description: 'Free shuttle, day and night',
    kind: 'long',
    ratePerDayCents: 2000,
    minHours: 48,
    transferMinutes: 25,
  },
  {
    id: 'valet',
    name: 'Valet',
    description: 'Leave your keys at the door',
    kind: 'valet',
    ratePerDayCents: 6900,
    minHours: 24,
    transferMinutes: 5,
  },
];

const GROOMING_PACKAGES: (typeof groomingPackages.$inferInsert)[] = [
  {
    id: 'exterior-wash',
    name: 'Exterior wash',
    description: 'Washed by hand',
    priceCents: 2500,
  },
  {
    id: 'interior-refresh',
    name: 'Interior refresh',
    description: 'Vacuum and wipe',
    priceCents: 4500,
  },
  {
    id: 'full-groom',
    name: 'Full groom',
    description: 'Inside and out',
    priceCents: 8900,
  },
];

export async function seedParking({ database }: ServerContext): Promise<void> {
  await database.insert(parkingProducts).values(PRODUCTS).onConflictDoNothing();
  await database.insert(groomingPackages).values(GROOMING_PACKAGES).onConflictDoNothing();
}
