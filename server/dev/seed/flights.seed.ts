import type { ServerContext } from '../../src/context.js';

export async function seedFlights(_context: ServerContext): Promise<void> {}
