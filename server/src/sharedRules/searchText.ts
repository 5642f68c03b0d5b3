/** Letters that Unicode does not decompose into a base letter and an accent, and Arabic letters that are typed for each other. */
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
  '\u0629': '\u0647',
  '\u0649': '\u064a',
  '\u06a9': '\u0643',
  '\u06cc': '\u064a',
};

/** Apostrophes, the Arabic tatweel, and the invisible joiners and soft hyphen. */
const IGNORED_CHARACTERS = /['’‘ʼʻ`´\u0640\u00ad]|\u200c|\u200d/g;

/** Marks that tell words apart: the vowels of the Indic and Southeast Asian scripts except the nukta, and the voicing of kana. */
const SIGNIFICANT_MARK = /(?!\u093c)[\u0900-\u109f\u1780-\u17ff]|\u3099|\u309a/;

/** Arabic, Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, in which a name may be written without spaces. */
const UNSPACED_SCRIPT =
  /[\u0600-\u06ff\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af]/;

/** Keeps a search name within the size of an index entry. */
const MAX_JOINED_LENGTH = 40;

/** Splits `text` into lower-case words without accents or apostrophes. A word holds no LIKE wildcard. */
export function splitSearchWords(text: string): string[] {
  return text
    .replaceAll(IGNORED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/\p{Mark}/gu, mark => (SIGNIFICANT_MARK.test(mark) ? mark : ''))
    .normalize('NFC')
    .replaceAll(/\P{ASCII}/gu, letter => BASE_LETTERS[letter] ?? letter)
    .split(/[^\p{Letter}\p{Mark}\p{Number}]+/u)
    .filter(word => word !== '');
}

/** Returns null for a search that nothing matches because it has symbols only, such as `%`. */
export function parseSearch(search: string): string[] | null {
  const words = splitSearchWords(search);
  return words.length === 0 && search.trim() !== '' ? null : words;
}

/**
 * The last name comes first because lists sort by this text. The spellings without spaces follow.
 * The stored cards.search_name must agree: a change needs a migration that fills outdated_search_names.
 */
export function createSearchName(firstName: string, lastName: string): string {
  const firstWords = splitSearchWords(firstName);
  const lastWords = splitSearchWords(lastName);
  const words = [...lastWords, ...firstWords];
  const joinedNames = (
    UNSPACED_SCRIPT.test(words.join(''))
      ? [words, [...firstWords, ...lastWords]]
      : [lastWords, firstWords]
  )
    .filter(parts => parts.length > 1)
    .map(parts => [...parts.join('')].slice(0, MAX_JOINED_LENGTH).join(''));
  return [...words, ...joinedNames].join(' ');
}

/** For a name that is stored in one piece, as in an event. */
export function createFullSearchName(fullName: string): string {
  const [firstName = '', ...lastNames] = fullName.split(' ');
  return createSearchName(firstName, lastNames.join(' '));
}

/** `searchWords` is a result of `parseSearch`. */
export function matchesSearchName(
  searchName: string,
  searchWords: string[] | null,
): boolean {
  return searchWords?.every(word => searchName.includes(word)) ?? false;
}
