/** Formats a count with its regular noun, such as "1 track" or "3 tracks". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`, ignoring case, accents and hyphens. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Formats a tempo with at most one decimal, such as "120" or "97.5". */
export function formatTempo(tempo: number): string {
  return String(Math.round(tempo * 10) / 10);
}
