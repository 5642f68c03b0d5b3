import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create as createFont} from 'fontkit';

export type FontWeight = 'regular' | 'bold';

/** The suffix of a font family's name. */
export type FallbackFamily = keyof typeof PATTERN_BY_FAMILY;

/** In order of preference. DejaVu Sans has the other scripts, such as Latin, Greek and Cyrillic. */
const PATTERN_BY_FAMILY = {
  Arabic: /\p{scx=Arabic}/u,
  Hebrew: /\p{scx=Hebrew}/u,
  SC: /[\p{scx=Han}\p{scx=Bopomofo}\u3000-\u303f\uff00-\uffef]/u,
  JP: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u,
  KR: /[\p{scx=Han}\p{scx=Hangul}]/u,
  Thai: /\p{scx=Thai}/u,
  Devanagari: /\p{scx=Devanagari}/u,
  Bengali: /\p{scx=Bengali}/u,
  Gurmukhi: /\p{scx=Gurmukhi}/u,
  Gujarati: /\p{scx=Gujarati}/u,
  Tamil: /\p{scx=Tamil}/u,
  Telugu: /\p{scx=Telugu}/u,
  Kannada: /\p{scx=Kannada}/u,
  Malayalam: /\p{scx=Malayalam}/u,
  Sinhala: /\p{scx=Sinhala}/u,
  Myanmar: /\p{scx=Myanmar}/u,
  Khmer: /\p{scx=Khmer}/u,
  Ethiopic: /\p{scx=Ethiopic}/u,
};

const FALLBACK_FAMILIES = Object.keys(PATTERN_BY_FAMILY) as FallbackFamily[];
const VARIANT_BY_WEIGHT = {regular: '400Regular', bold: '700Bold'};

/** Matches a character outside the left-to-right alphabets and the punctuation of DejaVu Sans, directional controls included. */
export const COMPLEX_TEXT_PATTERN =
  /[^\0-\u058f\u1e00-\u200d\u2010-\u2029\u202f-\u2065\u20a0-\u20cf]/;

const {resolve} = createRequire(import.meta.url);
const fontsByName = new Map<string, ReturnType<typeof readFont>>();

function readFont(family: FallbackFamily, weight: FontWeight) {
  const variant = VARIANT_BY_WEIGHT[weight];
  // Noto's Arabic fonts draw dots as glyphs without a character, which garbles search and copy in a PDF.
  const [packagePrefix, filePrefix] =
    family === 'Arabic'
      ? ['ibm-plex-sans', 'IBMPlexSans']
      : ['noto-sans', 'NotoSans'];
  const path = resolve(
    `@expo-google-fonts/${packagePrefix}-${family.toLowerCase()}/${variant}/${filePrefix}${family}_${variant}.ttf`,
  );
  const file = readFileSync(path);
  const font = createFont(file);
  if (!('glyphForCodePoint' in font)) {
    throw new Error(`${path} is a font collection`);
  }
  return {file, font};
}

/** Reads the file on first use, so that a report pays only for its own scripts. */
export function loadFallbackFont(family: FallbackFamily, weight: FontWeight) {
  const name = `${family} ${weight}`;
  const loadedFont = fontsByName.get(name) ?? readFont(family, weight);
  fontsByName.set(name, loadedFont);
  return loadedFont;
}

/** Returns undefined for a character that DejaVu Sans draws, or that no font has. */
export function findFallbackFamily(
  character: string,
  preferredFamily?: FallbackFamily,
): FallbackFamily | undefined {
  if (!COMPLEX_TEXT_PATTERN.test(character)) {
    return undefined;
  }
  const codePoint = character.codePointAt(0) ?? 0;
  const hasGlyph = (family: FallbackFamily) =>
    PATTERN_BY_FAMILY[family].test(character) &&
    loadFallbackFont(family, 'regular').font.hasGlyphForCodePoint(codePoint);
  return preferredFamily && hasGlyph(preferredFamily)
    ? preferredFamily
    : FALLBACK_FAMILIES.find(hasGlyph);
}

/** Returns the unshaped advance in ems, or undefined where `findFallbackFamily` does. */
export function findFallbackWidth(
  character: string,
  weight: FontWeight,
): number | undefined {
  const family = findFallbackFamily(character);
  if (!family) {
    return undefined;
  }
  const {font} = loadFallbackFont(family, weight);
  const glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
  return glyph.advanceWidth / font.unitsPerEm;
}
