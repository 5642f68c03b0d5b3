import {normalizeLevelName} from '../accessLevels/levelName.js';
import type {AccessLevelSummary} from '../accessLevels/schemas.js';

export type LevelMatches = {
  levels: AccessLevelSummary[];
  unknownNames: string[];
};

/** The separators are captured so that parts can be joined again. */
const SEPARATOR = /([,;|\r\n])/;
const MAX_SEPARATORS_PER_NAME = 5;

/** Returns a function that splits a cell into levels. The longest known name wins, because a name can contain a separator. */
export function createLevelMatcher(allLevels: AccessLevelSummary[]) {
  const levelsByName = new Map(
    allLevels.map(level => [normalizeLevelName(level.name), level]),
  );

  function findLongestMatch(tokens: string[]) {
    for (let tokenCount = tokens.length; tokenCount > 0; tokenCount -= 2) {
      const name = normalizeLevelName(tokens.slice(0, tokenCount).join(''));
      const level = levelsByName.get(name);
      if (level) {
        return {level, tokenCount};
      }
    }
    return undefined;
  }

  return function matchLevels(cell: string): LevelMatches {
    const tokens = cell.split(SEPARATOR);
    const levels = new Set<AccessLevelSummary>();
    const unknownNames = new Set<string>();
    for (let index = 0; index < tokens.length;) {
      const firstPart = tokens[index]?.trim();
      const match = firstPart
        ? findLongestMatch(
            tokens.slice(index, index + 2 * MAX_SEPARATORS_PER_NAME + 1),
          )
        : undefined;
      if (match) {
        levels.add(match.level);
      } else if (firstPart) {
        unknownNames.add(firstPart);
      }
      index += (match?.tokenCount ?? 1) + 1;
    }
    return {levels: [...levels], unknownNames: [...unknownNames]};
  };
}
