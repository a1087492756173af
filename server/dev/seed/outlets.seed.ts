import type { ServerContext } from '../../src/context.js';
import { outlets, type NewOutlet } from '../../src/outlets/outlets.table.js';
import { DOMESTIC_OUTLETS } from './outlets/domestic.js';
import { INTERNATIONAL_AIRSIDE_OUTLETS } from './outlets/international-airside.js';
import { INTERNATIONAL_LANDSIDE_OUTLETS } from './outlets/international-landside.js';

/** Every name is invented. The positions lie inside the buildings of the preview's schematic map. */
const OUTLETS: NewOutlet[] = [
  ...INTERNATIONAL_AIRSIDE_OUTLETS.map(row => ({ ...row, terminal: 'I' as const, airside: true })),
  ...INTERNATIONAL_LANDSIDE_OUTLETS.map(row => ({
    ...row,
    terminal: 'I' as const,
    airside: false,
  })),
  ...DOMESTIC_OUTLETS.map(row => ({ ...row, terminal: 'D' as const })),
];

export async function seedOutlets({ database }: ServerContext): Promise<void> {
  await database.insert(outlets).values(OUTLETS);
}
