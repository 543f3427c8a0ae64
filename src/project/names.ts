import { MAX_NAME_LENGTH } from './limits';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Trims `name` and shortens it to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return name.trim().slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that is not in `takenNames`. */
export function getUniqueName(name: string, takenNames: readonly string[]): string {
  const takenNameSet = new Set(takenNames);
  const baseName = name.replace(/ \(\d{1,2}\)$/, '');
  let candidate = name;
  for (let copyNumber = 2; takenNameSet.has(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
