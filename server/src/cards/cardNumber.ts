/** The number as a reader sees it: without leading zeros. */
export function getNumberValue(cardNumber: string): string {
  return BigInt(cardNumber).toString();
}

export function isRenumbered(
  before: {number: string},
  after: {number: string},
): boolean {
  return getNumberValue(before.number) !== getNumberValue(after.number);
}
