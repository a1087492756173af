import { randomInt } from 'node:crypto';

// Omits 0, 1, I, L, O and U, which are misread or misheard.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;
const GROUP_PATTERN = new RegExp(`.{1,${GROUP_LENGTH}}`, 'g');

/** Returns a random code of `groupCount` four-character groups, such as `K7M2-9QXD`. */
export function generateCode(groupCount: number): string {
  const characters = Array.from({ length: groupCount * GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  );
  return normalizeCode(characters.join(''));
}

/** Converts a typed code (`k7m2 9qxd`) to its stored form (`K7M2-9QXD`). */
export function normalizeCode(typedCode: string): string {
  const characters = typedCode.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return (characters.match(GROUP_PATTERN) ?? []).join('-');
}
