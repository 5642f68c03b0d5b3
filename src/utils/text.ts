/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
};

/** Joins the parts of a subtitle, skipping those that are absent. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** True when `text` contains every word of `search`, ignoring case, accents, apostrophes and word order. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(search)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^a-z]/g, letter => BASE_LETTERS[letter] ?? letter);
}
