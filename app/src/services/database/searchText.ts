/** Bounds the index for long names. Longer search words are verified against the whole name. */
const MAX_SUFFIX_LENGTH = 12;

/** Letters that Unicode does not decompose, as they are typed on a keyboard that lacks them. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "×": "x",
  "⁄": "/",
  "’": "'",
  "‘": "'",
  "”": '"',
  "“": '"',
  "–": "-",
  "—": "-",
};

/** Removes letter case and accents, and separates words by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/g, (character) => TRANSLITERATIONS[character] ?? character)
    .replaceAll("\0", " ")
    .replace(/\s+/g, " ")
    .trim();
}

export function splitWords(normalizedText: string): string[] {
  return [...new Set(normalizedText.split(" "))].filter(Boolean);
}

export function truncateSuffix(word: string): string {
  return [...word].slice(0, MAX_SUFFIX_LENGTH).join("");
}

export function listSuffixes(normalizedText: string): string[] {
  const suffixes = splitWords(normalizedText).flatMap((word) =>
    [...word].map((_, start, characters) =>
      characters.slice(start, start + MAX_SUFFIX_LENGTH).join(""),
    ),
  );
  return [...new Set(suffixes)];
}
