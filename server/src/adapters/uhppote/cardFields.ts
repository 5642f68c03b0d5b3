import type {Credential} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import {MAX_DATE, MIN_DATE} from './cardRequests.js';

const MAX_CARD_NUMBER = 0xfffffffe;
const RESERVED_CARD_NUMBERS = [0, 0x00ffffff];
const MAX_PIN = 999_999;

/** Returns null for a number that a controller cannot hold. */
export function parseCardNumber(cardNumber: string): number | null {
  const value = Number(cardNumber);
  return value <= MAX_CARD_NUMBER && !RESERVED_CARD_NUMBERS.includes(value)
    ? value
    : null;
}

export function parsePin(pin: string | null): number {
  if (pin === null) {
    return 0;
  }
  const value = Number(pin);
  if (value < 1 || value > MAX_PIN) {
    throw new EquipmentError(
      'pinUnsupported',
      `The controller holds only PINs from 1 to ${MAX_PIN}`,
    );
  }
  return value;
}

/** Limits the validity to the controller's calendar. Returns null when no day remains. */
export function clampValidity(credential: Credential) {
  const validFrom =
    credential.validFrom !== null && credential.validFrom > MIN_DATE
      ? credential.validFrom
      : MIN_DATE;
  const expiresOn =
    credential.expiresOn !== null && credential.expiresOn < MAX_DATE
      ? credential.expiresOn
      : MAX_DATE;
  return validFrom <= expiresOn ? {validFrom, expiresOn} : null;
}
