import type { ServerContext } from '../../src/context.js';

export async function seedOutlets(_context: ServerContext): Promise<void> {}
