import type { ServerContext } from '../../src/context.js';

export async function seedRewards(_context: ServerContext): Promise<void> {}
