import type { ServerContext } from '../../src/context.js';

export async function seedParking(_context: ServerContext): Promise<void> {}
