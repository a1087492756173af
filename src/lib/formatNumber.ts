const CENTS_PER_DOLLAR = 100;

const integerFormat = new Intl.NumberFormat('en-NZ', { maximumFractionDigits: 0 });

/** Formats `value` as a whole number with thousands separators: "2,500". */
export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

/** Formats integer NZD `cents` as "$1,085.00". */
export function formatMoney(cents: number): string {
  const sign = cents < 0 ? '−' : '';
  const dollars = Math.floor(Math.abs(cents) / CENTS_PER_DOLLAR);
  const remainder = String(Math.abs(cents) % CENTS_PER_DOLLAR).padStart(2, '0');
  return `${sign}$${formatNumber(dollars)}.${remainder}`;
}

/** Formats integer NZD `cents` as "$20" for whole dollars, else as "$20.50". */
export function formatCompactMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Formats `count` with its noun: "1 day", "2,500 points". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
