/** Joins `items` as "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length <= 2
    ? items.join(' and ')
    : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

/** Joins the non-empty `details` with a middle dot: "Intl · Gate 12". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Converts `text` to lower case without diacritics: "Taupō" becomes "taupo". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
