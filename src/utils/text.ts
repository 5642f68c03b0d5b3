import {parseSearch, splitSearchWords} from '../generated/searchText';

/** Joins the parts of a subtitle, skipping those that are absent. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** True when `text` contains every word of `search`, ignoring case, accents, punctuation and word order. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = splitSearchWords(text).join(' ');
  return (
    parseSearch(search)?.every(word => normalizedText.includes(word)) ?? false
  );
}
