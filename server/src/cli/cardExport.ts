import {stringify} from 'csv-stringify/sync';
import type {StoredCredential} from '../adapters/driver.js';
import {dateSchema} from '../common/schemas.js';

const HEADERS = [
  'Card number',
  'First name',
  'Last name',
  'State',
  'Valid from',
  'Expires',
];

/** Returns CSV that the card import accepts. A controller stores no names, so they identify the card and its relays. */
export function formatCardExport(credentials: StoredCredential[]): string {
  return stringify([HEADERS, ...credentials.map(convertToRow)], {
    record_delimiter: 'windows',
  });
}

function convertToRow(credential: StoredCredential): string[] {
  const {cardNumber, validFrom, expiresOn, relayNumbers} = credential;
  const hasValidDates =
    [validFrom, expiresOn].every(date => dateSchema.safeParse(date).success) &&
    validFrom <= expiresOn;
  // A card that opens nothing today must not become active by being imported with a level.
  const isActive = hasValidDates && relayNumbers.length > 0;
  return [
    cardNumber,
    'Card',
    relayNumbers.length > 0
      ? `${cardNumber} (relay ${relayNumbers.join('+')})`
      : cardNumber,
    isActive ? 'active' : 'suspended',
    ...(hasValidDates ? [validFrom, expiresOn] : ['', '']),
  ];
}
