/**
 * Returns one SQL condition for each of `searchWords`, a result of `parseSearch`. `column` must be
 * a literal, and have a trigram index and an index on `list_short_ngrams(column)`.
 */
export function buildTextSearchConditions(
  column: string,
  searchWords: string[],
  bindValue: (value: string) => string,
): string[] {
  const hasTrigram = searchWords.some(word => [...word].length >= 3);
  return searchWords.map(word => {
    const condition = `${column} LIKE ${bindValue(`%${word}%`)}`;
    // Repeats the condition in the form that the n-gram index serves.
    return hasTrigram
      ? condition
      : `${condition} AND list_short_ngrams(${column}) @> ARRAY[${bindValue(word)}]`;
  });
}
