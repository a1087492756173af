const MIN_CORRECTABLE_WORD_LENGTH = 3;

/** Word starts that are written both with and without a space: O Connell, Mc Leod, Green Lane. */
const DETACHED_WORD_START = /\b(o|mc|green(?= lane)|block(?= house)) (?=[a-z])/g;

/** Each group lists spellings of one word. `st` is in two groups, because it has two meanings. */
const SYNONYM_GROUPS = [
  ['avenue', 'ave', 'av'],
  ['beach', 'bch'],
  ['boulevard', 'blvd'],
  ['central', 'cbd'],
  ['circle', 'cir'],
  ['close', 'cl'],
  ['court', 'ct', 'crt'],
  ['crescent', 'cres', 'cr'],
  ['doctor', 'dr'],
  ['drive', 'dr', 'drv'],
  ['east', 'e'],
  ['esplanade', 'esp'],
  ['extension', 'ext'],
  ['gardens', 'gdns'],
  ['great', 'gt'],
  ['grove', 'gr', 'grv'],
  ['heights', 'hts', 'hgts'],
  ['highway', 'hwy'],
  ['karangahape', 'k'],
  ['lane', 'ln'],
  ['lower', 'lwr'],
  ['mount', 'mt'],
  ['north', 'n', 'nth'],
  ['parade', 'pde'],
  ['park', 'pk'],
  ['place', 'pl'],
  ['point', 'pt'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['south', 's', 'sth'],
  ['square', 'sq'],
  ['street', 'st'],
  ['terrace', 'tce'],
  ['valley', 'vly'],
  ['west', 'w'],
  ['first', '1st'],
  ['second', '2nd'],
  ['third', '3rd'],
  ['fourth', '4th'],
  ['fifth', '5th'],
  ['sixth', '6th'],
  ['seventh', '7th'],
  ['eighth', '8th'],
  ['ninth', '9th'],
];

const SYNONYMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flat().map(word => [
    word,
    [...new Set(SYNONYM_GROUPS.filter(group => group.includes(word)).flat())],
  ]),
);

/** Lower-cases `text` and removes macrons and apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{Mark}'’‘ʻ`]/gu, '')
    .toLowerCase();
}

/**
 * Splits `text` into search words, for stored names and queries alike. A word contains only
 * `a-z` and `0-9`, so it needs no quoting in a `tsvector` or `tsquery`.
 */
export function splitWords(text: string): string[] {
  const joinedText = foldText(text).replace(DETACHED_WORD_START, '$1');
  return joinedText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns `word` and its abbreviations or full forms. */
export function listSynonyms(word: string): string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [word];
}

/**
 * Returns `word` and each string that results from deleting one of its letters. Two words that
 * differ by one wrong, missing, extra or swapped letter share a key, so a B-tree finds corrections.
 */
export function listSpellingKeys(word: string): string[] {
  if (word.length < MIN_CORRECTABLE_WORD_LENGTH || /^\d+$/.test(word)) {
    return [word];
  }
  const deletions = Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));
  return [...new Set([word, ...deletions])];
}
