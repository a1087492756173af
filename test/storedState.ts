import type { MemoryStorage } from './MemoryStorage';

/** Returns a stored slice. redux-persist encodes each top-level key as JSON of its own. */
export function readStoredSlice(storage: MemoryStorage, key: string) {
  const encodedSlice = JSON.parse(storage.items.get(key));
  return Object.fromEntries(
    Object.entries(encodedSlice).map(([name, json]) => [name, JSON.parse(json as string)]),
  );
}

export function writeStoredSlice(storage: MemoryStorage, key: string, slice: object) {
  const encodedEntries = Object.entries(slice).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  storage.items.set(key, JSON.stringify(Object.fromEntries(encodedEntries)));
}

/** Returns the path of every object, array and primitive inside `value`. */
export function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, child]) => [
    [name],
    ...listPaths(child).map(path => [name, ...path]),
  ]);
}

export function replaceStoredValue(
  storage: MemoryStorage,
  key: string,
  path: string[],
  value: unknown,
) {
  const slice = readStoredSlice(storage, key);
  const parent = path.slice(0, -1).reduce((node, name) => node[name], slice);
  parent[path.at(-1)] = value;
  writeStoredSlice(storage, key, slice);
}
