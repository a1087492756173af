import type { ServerContext } from '../../src/context.js';

export async function seedAddresses(_context: ServerContext): Promise<void> {}
