/** Joins the parts of a subtitle, skipping those that are absent. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** True when `text` contains every word of `search`, ignoring case, accents and word order. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(search)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
