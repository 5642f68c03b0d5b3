/** Returns one SQL condition on the table cards for each of `searchWords`, a result of `parseSearch`. */
export function buildCardSearchConditions(
  searchWords: string[],
  bindValue: (value: string) => string,
): string[] {
  const hasTrigram = searchWords.some(word => [...word].length >= 3);
  return searchWords.map(word => {
    const nameCondition = `search_name LIKE ${bindValue(`%${word}%`)}`;
    if (!/^\d+$/.test(word)) {
      // Repeats the condition in the form that cards_name_ngram_index serves.
      return hasTrigram
        ? nameCondition
        : `${nameCondition} AND list_short_ngrams(search_name) @> ARRAY[${bindValue(word)}]`;
    }
    const prefix = bindValue(`${word}%`);
    const numberValue = bindValue(word);
    return `(${nameCondition} AND search_name ~ '[0-9]'
      OR number LIKE ${prefix} OR ltrim(number, '0') LIKE ${prefix}
      OR number_value = ${numberValue} OR loan_number = ${numberValue}
      OR id = (SELECT card_id FROM lost_card_numbers WHERE number_value = ${numberValue}))`;
  });
}
