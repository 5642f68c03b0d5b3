import {createRequire} from 'node:module';
import type {Bidi} from 'bidi-js';
import {findFallbackFamily, type FallbackFamily} from './pdfFonts.js';

/** Text of one font and one direction, in the order that pdfkit needs. Without `family`, the font is DejaVu Sans. */
export type TextRun = {text: string; family: FallbackFamily | undefined};

type LogicalRun = TextRun & {level: number; startIndex: number};

// The types of bidi-js describe an ES module, but Node loads its CommonJS build.
const createBidi: () => Bidi = createRequire(import.meta.url)('bidi-js');
const bidi = createBidi();

const RIGHT_TO_LEFT_PATTERN = /[\p{scx=Arabic}\p{scx=Hebrew}\p{Bidi_Control}]/u;
const CONTROL_PATTERN = /[\p{Bidi_Control}\p{Variation_Selector}]/u;
/** Marks and joiners are shaped with the character before them. */
const CONTINUATION_PATTERN = /\p{Mark}|\p{Join_Control}/u;
const KANA_PATTERN = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** Splits `line` into runs, from left to right, by the Unicode Bidirectional Algorithm. The first letter sets the line's direction. */
export function splitIntoRuns(line: string): TextRun[] {
  if (!RIGHT_TO_LEFT_PATTERN.test(line)) {
    return splitLogicalRuns(line);
  }
  const embedding = bidi.getEmbeddingLevels(line);
  const runsByStartIndex = new Map(
    splitLogicalRuns(line, embedding.levels).map(run => [run.startIndex, run]),
  );
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap(index => runsByStartIndex.get(index) ?? [])
    .map(run => ({family: run.family, text: orderCharacters(run)}));
}

function splitLogicalRuns(line: string, levels?: Uint8Array): LogicalRun[] {
  // Japanese has its own forms of the Han characters.
  const preferredFamily = KANA_PATTERN.test(line) ? 'JP' : undefined;
  const runs: LogicalRun[] = [];
  let nextIndex = 0;
  for (const character of line) {
    const startIndex = nextIndex;
    nextIndex += character.length;
    if (CONTROL_PATTERN.test(character)) {
      continue;
    }
    const run = runs.at(-1);
    const level = levels?.[startIndex] ?? 0;
    const family = findFallbackFamily(character, preferredFamily);
    // A name in one run is one string to a reader's search.
    const isContinuation =
      character === ' '
        ? run?.level === level
        : !family && CONTINUATION_PATTERN.test(character);
    if (
      run &&
      (isContinuation || (run.family === family && run.level === level))
    ) {
      run.text += character;
    } else {
      runs.push({text: character, family, level, startIndex});
    }
  }
  return runs;
}

export function isRightToLeftFamily(family: FallbackFamily | undefined) {
  return family === 'Arabic' || family === 'Hebrew';
}

/** pdfkit reverses a run by its script alone: also Arabic digits, which read from left to right, and never punctuation. */
function orderCharacters({text, family, level}: LogicalRun): string {
  const isRightToLeft = level % 2 === 1;
  if (isRightToLeft === isRightToLeftFamily(family)) {
    return text;
  }
  return [...text]
    .reverse()
    .map(character =>
      isRightToLeft
        ? (bidi.getMirroredCharacter(character) ?? character)
        : character,
    )
    .join('');
}
