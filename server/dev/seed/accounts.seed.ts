import type { ServerContext } from '../../src/context.js';

export async function seedAccounts(_context: ServerContext): Promise<void> {}
