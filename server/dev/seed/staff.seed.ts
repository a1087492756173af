import type { ServerContext } from '../../src/context.js';

export async function seedStaff(_context: ServerContext): Promise<void> {}
