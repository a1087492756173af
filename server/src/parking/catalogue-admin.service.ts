import { createRecordStore } from '../database/record-store.js';
import { groomingPackages, parkingProducts, type ProductRow } from './parking.table.js';

export type { ProductRow };
export type GroomingPackageRow = typeof groomingPackages.$inferSelect;

export const parkingProductStore = createRecordStore(parkingProducts, parkingProducts.name);
export const groomingPackageStore = createRecordStore(groomingPackages, groomingPackages.name);
