import { createHash } from 'node:crypto';

/** Returns an integer in [0, `exclusiveMax`) that depends only on `seed`. */
export function getSeededInteger(seed: string, exclusiveMax: number): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() % exclusiveMax;
}
