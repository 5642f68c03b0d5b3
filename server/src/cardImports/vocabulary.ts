import {Info} from 'luxon';
import {cardStateSchema, type CardState} from '../access/decideAccess.js';
import {splitSearchWords} from '../sharedRules/searchText.js';
import {importColumnSchema} from '../common/importColumn.js';
import type {ImportColumn} from './schemas.js';

// Each list has English, French and Spanish terms, those of the card list report included.

/** No header tells the order of a full name, so those columns are always mapped. */
const HEADERS_BY_COLUMN: Partial<Record<ImportColumn, string>> = {
  number:
    'card number, number, card, card no, card id, badge, badge number, badge no, badge id, ' +
    'numéro de badge, numéro de carte, n° de badge, n° badge, numéro, carte, ' +
    'número de tarjeta, nº de tarjeta, tarjeta',
  facilityCode: 'facility code, fc, code site, código de instalación',
  firstName: 'first name, given name, forename, prénom, nombre',
  lastName:
    'last name, surname, family name, nom, nom de famille, apellido, apellidos',
  state:
    'state, current state, status, état, état actuel, statut, estado, estado actual',
  validFrom:
    'valid from, start date, valide du, valide dès le, valide à partir du, date de début, ' +
    'válida desde, válido desde, fecha de inicio',
  expiresOn:
    'expires, expires on, expiry, expiry date, expiration, expiration date, valid until, valid to, end date, ' +
    'expire le, date d’expiration, valide jusqu’au, date de fin, ' +
    'caduca, caducidad, fecha de caducidad, vencimiento, válida hasta, válido hasta',
  accessLevels:
    'access levels, access level, levels, level, niveaux d’accès, niveau d’accès, niveaux, ' +
    'niveles de acceso, nivel de acceso, niveles',
  pin: 'pin, code pin',
  department: 'department, service, departamento',
  email: 'e-mail, courriel, correo electrónico',
  notes: 'notes, notas',
};

const WORDS_BY_STATE: Record<CardState, string> = {
  active: 'active, actif, activa, activo, upcoming, à venir, próxima',
  suspended: 'suspended, suspendu, suspendue, suspendida, suspendido',
  lost: 'lost, perdu, perdue, perdida, perdido',
  expired: 'expired, expiré, expirée, caducada, caducado, vencida, vencido',
};

const MAX_TERM_LENGTH = 100;

/** Ignores case, accents, spacing and punctuation. */
function createTermKey(text: string): string {
  return splitSearchWords(text.slice(0, MAX_TERM_LENGTH)).join('');
}

function createTermLookup<Value>(
  values: Value[],
  listTerms: (value: Value) => string[],
): (text: string) => Value | undefined {
  const valuesByKey = new Map(
    values.flatMap(value =>
      listTerms(value).map(term => [createTermKey(term), value]),
    ),
  );
  return text => valuesByKey.get(createTermKey(text));
}

export const findColumn = createTermLookup(
  importColumnSchema.options,
  column => HEADERS_BY_COLUMN[column]?.split(',') ?? [],
);

export const findState = createTermLookup(cardStateSchema.options, state =>
  WORDS_BY_STATE[state].split(','),
);

const HEADERS_BY_HELD_BOUND = {
  from: ['held from', 'détenu du', 'registro desde'],
  to: ['held to', 'détenu jusqu’au', 'registro hasta'],
};

const findHeldTerm = createTermLookup<'from' | 'to'>(
  ['from', 'to'],
  bound => HEADERS_BY_HELD_BOUND[bound],
);

/** Recognizes the card list report's columns that say when a row held. A time zone in parentheses may follow. */
export function findHeldBound(header: string): 'from' | 'to' | undefined {
  return findHeldTerm(header.split('(', 1)[0] ?? '');
}

const MONTH_NAME_LISTS = ['en-US', 'en-GB', 'fr', 'es'].flatMap(locale => [
  Info.months('long', {locale}),
  Info.months('short', {locale}),
]);

/** Returns 1 for January. */
export const findMonth = createTermLookup(
  Array.from({length: 12}, (_, index) => index + 1),
  month => MONTH_NAME_LISTS.flatMap(names => names[month - 1] ?? []),
);
