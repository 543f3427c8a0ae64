import { MAX_NAME_LENGTH } from './limits';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;
/** At most three digits, so that a year stays part of the name. */
const COPY_NUMBER_SUFFIX = / \(\d{1,3}\)$/;

/** Trims `name` and shortens it to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return name.trim().slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}

/** Returns the first of `name`, "name (2)", "name (3)" and so on, truncated, that is not taken. */
export function getUniqueName(name: string, takenNames: readonly string[]): string {
  const takenNameSet = new Set(takenNames);
  let candidate = truncateName(name);
  const baseName = candidate.replace(COPY_NUMBER_SUFFIX, '');
  for (let copyNumber = 2; takenNameSet.has(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
