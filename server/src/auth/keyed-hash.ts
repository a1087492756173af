import { createHmac } from 'node:crypto';
import type { Config } from '../config.js';

/**
 * Returns the HMAC of `value`, which cannot be computed from the database alone.
 *
 * @param domain Separates the uses of the key, so that a result of one is not valid in another.
 */
export function computeKeyedHash(config: Config, domain: string, value: string): string {
  return createHmac('sha256', config.JWT_SECRET).update(`${domain}:${value}`).digest('base64url');
}
