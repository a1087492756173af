import { foldText, splitWords } from './address-words.js';
import { type HouseNumber, parseHouseNumber } from './house-number.js';

export interface AddressQuery {
  houseNumber: HouseNumber | null;
  /** The words of the street, suburb and town, in the typed order. */
  words: string[];
}

/** Bounds the cost of one search. No real street, suburb and town together have more words. */
const MAX_WORD_COUNT = 12;

const COUNTRY = /([\s,]+(aotearoa|new zealand|nz))+[\s,]*$/;
const POSTCODE = /(?<=[a-z])[\s,]+\d{4}(?=([\s,]+auckland)?[\s,]*$)/;
const RURAL_DELIVERY = /,\s*rd ?\d+\b/;
const FLOOR = /\b(level|lvl|floor) ?\d+\b[\s,/]*/;
const NAMED_UNIT =
  /\b(?:flat|unit|apartment|apt|suite|shop|villa|u)(?: ?#?(\d[a-z0-9]*)| ([a-z]|[a-z]{1,2}\d[a-z0-9]*))\b[\s,/-]*/;
const SPACED_UNIT = /^(\d+[a-z]?)[\s,]+(?=\d+[a-z]?\b)/;
const SPACED_SUFFIX = /(?<=^[\d/]*\d) ([a-h])(?= [a-z])/;
const ORDINAL = /^\d+(st|nd|rd|th)$/;

/** Removes the parts of a postal address that do not affect its position. */
function removePostalDetails(text: string): string {
  return text
    .replace(COUNTRY, '')
    .replace(POSTCODE, '')
    .replace(RURAL_DELIVERY, '')
    .replace(FLOOR, '');
}

/** Rewrites `2 / 26 a`, `2 26a` and `26queen` so that the house number is one token. */
function normalizeHouseNumber(text: string): string {
  return text
    .replace(/(?<=\w) ?[/\\] ?(?=\d)/g, '/')
    .replace(/(?<=\d) ?\p{Dash} ?(?=\d)/gu, '-')
    .replace(/(?<=\d)(?=[a-z]{3})/g, ' ')
    .replace(SPACED_UNIT, '$1/')
    .replace(SPACED_SUFFIX, '$1');
}

function findHouseNumberIndex(tokens: string[]): number {
  return tokens.findIndex(
    (token, index) =>
      parseHouseNumber(token) !== null &&
      !ORDINAL.test(token) &&
      !(tokens[index - 1] === 'highway' && tokens[index - 2] === 'state'),
  );
}

/** Splits an address, as a person types it, into its house number and its words. */
export function parseAddressQuery(query: string): AddressQuery {
  const text = removePostalDetails(foldText(query).replace(/[\s.]+/g, ' '));
  const unitMatch = NAMED_UNIT.exec(text);
  const namedUnit = (unitMatch?.[1] ?? unitMatch?.[2])?.toUpperCase();
  const tokens = normalizeHouseNumber(text.replace(NAMED_UNIT, '').trim())
    .replace(/\b(?:sh|state hwy) ?(?=\d)/, 'state highway ')
    .split(/[\s,#]+/)
    .filter(Boolean);

  const numberIndex = findHouseNumberIndex(tokens);
  const houseNumber = parseHouseNumber(tokens[numberIndex] ?? '');
  // Text before the house number is a building name, unless the number comes last.
  const isNumberLast = numberIndex >= 0 && numberIndex === tokens.length - 1;
  const nameTokens = isNumberLast ? tokens.slice(0, -1) : tokens.slice(numberIndex + 1);

  return {
    houseNumber: houseNumber && { ...houseNumber, unit: namedUnit ?? houseNumber.unit },
    words: splitWords(nameTokens.join(' ')).slice(0, MAX_WORD_COUNT),
  };
}
