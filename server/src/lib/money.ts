const currencyFormat = new Intl.NumberFormat('en-NZ', { style: 'currency', currency: 'NZD' });

/** Formats 8500 as `$85.00`. */
export function formatCents(amountCents: number): string {
  return currencyFormat.format(amountCents / 100);
}
