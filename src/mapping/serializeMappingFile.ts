import type { Mapping } from '@/src/project/projectSchema';

const FILE_FORMAT_VERSION = 1;
const FALLBACK_BASE_NAME = 'Mapping preset';

/** Everything but letters and digits of any script, parentheses, underscores and hyphens. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}()_-]+/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the text of a mapping file, indented so that it can be edited by hand. */
export function serializeMappingFile({ name, slots }: Mapping): string {
  return `${JSON.stringify({ version: FILE_FORMAT_VERSION, name, slots }, null, 2)}\n`;
}

/** Returns a file name that is safe as one segment of a path or a file URL. */
export function getMappingFileName(presetName: string): string {
  const baseName = presetName.replace(UNSAFE_CHARACTERS, ' ').trim();
  return `${LETTER_OR_DIGIT.test(baseName) ? baseName : FALLBACK_BASE_NAME}.json`;
}
