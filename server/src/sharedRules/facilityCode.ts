/** A Wiegand-26 card carries an 8-bit facility code and a 16-bit number. */
export const MAX_FACILITY_CODE = 255;
export const MAX_NUMBER_WITH_FACILITY_CODE = 65_535;

const FACILITY_CODE_MULTIPLIER = 100_000;

/** Returns the number that a reader reports: 12 and 345 give 1200345. Null when a part is not digits or is out of range. */
export function combineFacilityCode(
  facilityCode: string,
  cardNumber: string,
): string | null {
  const isValid =
    /^\d+$/.test(facilityCode) &&
    /^\d+$/.test(cardNumber) &&
    Number(facilityCode) <= MAX_FACILITY_CODE &&
    Number(cardNumber) <= MAX_NUMBER_WITH_FACILITY_CODE;
  return isValid
    ? String(
        Number(facilityCode) * FACILITY_CODE_MULTIPLIER + Number(cardNumber),
      )
    : null;
}

/** Accepts 1 to 20 digits, which it returns unchanged, or a facility code and a number such as `12-345`. Null for other text. */
export function parseCardNumber(text: string): string | null {
  if (/^\d{1,20}$/.test(text)) {
    return text;
  }
  const [, facilityCode, cardNumber] = /^(\d+) *[-:] *(\d+)$/.exec(text) ?? [];
  return facilityCode && cardNumber
    ? combineFacilityCode(facilityCode, cardNumber)
    : null;
}
