/** The number as a reader sees it: without leading zeros. */
export function getNumberValue(cardNumber: string): string {
  return BigInt(cardNumber).toString();
}
