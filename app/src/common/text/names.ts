/** The server's limit for a name. */
export const MAX_NAME_LENGTH = 200;

/** Replaces what the server refuses (control characters, lone surrogates) and collapses spaces. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
}

/** Cuts at a code point, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

const NAME_COLLATOR = new Intl.Collator("en", { numeric: true });

/** Sorts numbers by value, so that V8 precedes V16. */
export function compareNames(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort(compareNames);
}
