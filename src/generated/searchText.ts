// Generated from server/src/sharedRules/searchText.ts by "npm run generate". Do not edit.

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

/** Splits `text` into lower-case words without accents or apostrophes. A word holds no LIKE wildcard. */
export function splitSearchWords(text: string): string[] {
  return text
    .replaceAll(/['’‘ʼʻ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/\p{Mark}/gu, '')
    .replaceAll(/\P{ASCII}/gu, letter => BASE_LETTERS[letter] ?? letter)
    .split(/[^\p{Letter}\p{Number}]+/u)
    .filter(word => word !== '');
}

/** The last name comes first because lists sort by this text. */
export function createSearchName(firstName: string, lastName: string): string {
  return splitSearchWords(`${lastName} ${firstName}`).join(' ');
}
