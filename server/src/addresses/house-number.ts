/** The parts of `2/26A` or `126-160`, in upper case. */
export interface HouseNumber {
  unit: string | null;
  number: number;
  suffix: string | null;
  /** The upper end of a range. */
  numberHigh: number | null;
}

const HOUSE_NUMBER_PATTERN = /^(?:([A-Z0-9-]+)\/)?(\d{1,6})([A-Z]{1,2})?(?:-(\d{1,6})[A-Z]?)?$/;

/** Returns null unless the whole of `text` is a house number. */
export function parseHouseNumber(text: string): HouseNumber | null {
  const match = HOUSE_NUMBER_PATTERN.exec(text.toUpperCase());
  if (!match) {
    return null;
  }
  const [, unit, number, suffix, numberHigh] = match;
  return {
    unit: unit ?? null,
    number: Number(number),
    suffix: suffix ?? null,
    numberHigh: numberHigh ? Number(numberHigh) : null,
  };
}

export function formatHouseNumber({ unit, number, suffix, numberHigh }: HouseNumber): string {
  const unitText = unit ? `${unit}/` : '';
  const rangeText = numberHigh ? `-${numberHigh}` : '';
  return `${unitText}${number}${suffix ?? ''}${rangeText}`;
}
