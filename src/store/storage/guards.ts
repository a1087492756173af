/** Returns whether a value parsed from storage has the expected shape. */
export type Guard = (value: unknown) => boolean;

/** Returns the usable part of a stored value, or `undefined` if there is none. */
export type Filter = (value: unknown) => unknown;

export const isString: Guard = value => typeof value === 'string';
export const isNumber: Guard = value => typeof value === 'number';
export const isBoolean: Guard = value => typeof value === 'boolean';
export const isInstant: Guard = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function createNullableGuard(guard: Guard): Guard {
  return value => value === null || guard(value);
}

export function createArrayGuard(guard: Guard): Guard {
  return value => Array.isArray(value) && value.every(guard);
}

/** Fields that `guards` omits are not checked. */
export function createObjectGuard<Shape>(guards: Partial<Record<keyof Shape, Guard>>): Guard {
  const entries = Object.entries(guards) as [string, Guard][];
  return value => isObject(value) && entries.every(([name, guard]) => guard(value[name]));
}

export function filterValue(guard: Guard): Filter {
  return value => (guard(value) ? value : undefined);
}

export function filterArray(guard: Guard): Filter {
  return value => (Array.isArray(value) ? value.filter(guard) : undefined);
}

export function filterRecord(guard: Guard): Filter {
  return value =>
    isObject(value)
      ? Object.fromEntries(Object.entries(value).filter(([, entry]) => guard(entry)))
      : undefined;
}

export function createRecordGuard(guard: Guard): Guard {
  return value => isObject(value) && Object.values(value).every(guard);
}
