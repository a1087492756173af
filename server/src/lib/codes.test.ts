import { describe, expect, it } from 'vitest';
import { generateCode, normalizeCode } from './codes.js';

describe('generateCode', () => {
  it('returns groups of four unambiguous characters', () => {
    expect(generateCode(3)).toMatch(/^[2-9A-HJKMNP-TV-Z]{4}(-[2-9A-HJKMNP-TV-Z]{4}){2}$/);
  });
});

describe('normalizeCode', () => {
  it.each(['k7m2 9qxd', ' K7M29QXD ', 'K7M2–9QXD'])('reads %j as K7M2-9QXD', typedCode => {
    expect(normalizeCode(typedCode)).toBe('K7M2-9QXD');
  });
});
