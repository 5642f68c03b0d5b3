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

/** A controller stores a PIN as a number, and 0 means none. */
export function isPinSupported(pin: string): boolean {
  return Number(pin) >= 1 && Number(pin) <= MAX_PIN;
}

export function parsePin(pin: string | null): number {
  if (pin !== null && !isPinSupported(pin)) {
    throw new EquipmentError(
      'pinUnsupported',
      `The controller holds only PINs from 1 to ${MAX_PIN}`,
    );
  }
  return Number(pin ?? 0);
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
