import * as yup from 'yup';
import {hasErrorCode} from '../api/apiError';
import type {Card} from '../api/cards';
import type {Schemas} from '../api/types';
import {listKeys} from '../utils/records';
import {createUuid} from '../utils/uuid';
import {CARD_STATES} from './card';

export const MAX_NAME_LENGTH = 50;
export const MAX_LEVEL_COUNT = 100;
export const FIRST_REVISION = 1;
export const CARD_NUMBER_PATTERN = /^\d{1,20}$/;
export const PIN_PATTERN = /^\d{4,6}$/;

function createNameSchema(requiredMessage: string) {
  return yup
    .string()
    .trim()
    .required(requiredMessage)
    .max(MAX_NAME_LENGTH, 'cards.errors.nameTooLong');
}

/** Messages are translation keys. */
export const cardFormSchema = yup.object({
  firstName: createNameSchema('cards.errors.firstNameRequired'),
  lastName: createNameSchema('cards.errors.lastNameRequired'),
  number: yup
    .string()
    .trim()
    .defined()
    .matches(CARD_NUMBER_PATTERN, 'cards.errors.numberInvalid'),
  state: yup.string().oneOf(CARD_STATES).required(),
  validFrom: yup.string().nullable().defined(),
  expiresOn: yup
    .string()
    .nullable()
    .defined()
    .test(
      'dateOrder',
      'cards.errors.expiryBeforeStart',
      (expiresOn, {parent}) =>
        !expiresOn || !parent.validFrom || expiresOn >= parent.validFrom,
    ),
  accessLevelIds: yup
    .array(yup.string().required())
    .required()
    .max(MAX_LEVEL_COUNT, 'cards.errors.tooManyLevels'),
  /** Empty keeps the stored PIN. */
  pin: yup.string().defined().matches(PIN_PATTERN, {
    message: 'cards.errors.pinInvalid',
    excludeEmptyString: true,
  }),
  isPinRemoved: yup.boolean().required(),
});

export const replacementFormSchema = cardFormSchema.pick(['number']);

export type CardFormValues = yup.InferType<typeof cardFormSchema>;
type CardFieldName = keyof CardFormValues;

/** A new JPEG in base64, null to remove the photo, or undefined to keep it. */
export type PhotoChange = string | null | undefined;

/** What the operator's edits started from. A new card has revision 0. */
export type CardFormBase = {values: CardFormValues; revision: number};

/** Every attempt to create one card sends the same `id`, so the server stores it once. */
type CardCreation = {
  id: string;
  /** The input of the attempts that failed, any of which the server may have stored. */
  unconfirmedAttempts: CardFormValues[];
};

export type CardDraft = {
  creation: CardCreation;
  base: CardFormBase;
  values: CardFormValues;
  photoChange: PhotoChange;
};

export function startCardCreation(): CardCreation {
  return {id: createUuid(), unconfirmedAttempts: []};
}

export function isEditedSinceAttempt(
  {unconfirmedAttempts}: CardCreation,
  values: CardFormValues,
): boolean {
  return unconfirmedAttempts.some(
    attempt => listChangedFields(attempt, values).length > 0,
  );
}

export function createFormBase(card: Partial<Card> = {}): CardFormBase {
  return {
    revision: card.revision ?? 0,
    values: {
      firstName: card.firstName ?? '',
      lastName: card.lastName ?? '',
      number: card.number ?? '',
      state: card.state ?? 'active',
      validFrom: card.validFrom ?? null,
      expiresOn: card.expiresOn ?? null,
      accessLevelIds: card.accessLevelIds ?? [],
      pin: '',
      isPinRemoved: false,
    },
  };
}

/** People who are enrolled one after another usually share their dates and levels. */
export function createNextFormBase(previousCard: Card): CardFormBase {
  const {state, validFrom, expiresOn, accessLevelIds} = previousCard;
  return createFormBase({state, validFrom, expiresOn, accessLevelIds});
}

/** Keeps leading zeros. Returns undefined after the highest number. */
export function getNextCardNumber(number: string): string | undefined {
  const nextNumber = String(BigInt(number) + BigInt(1)).padStart(
    number.length,
    '0',
  );
  return CARD_NUMBER_PATTERN.test(nextNumber) ? nextNumber : undefined;
}

export function listChangedFields(
  before: CardFormValues,
  after: CardFormValues,
): CardFieldName[] {
  return listKeys(before).filter(
    name => serializeValue(before[name]) !== serializeValue(after[name]),
  );
}

function serializeValue(value: CardFormValues[CardFieldName]): string {
  return JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
}

/** Applies the operator's edits since `base` to the `latest` values. Levels merge one by one. */
export function mergeFormValues(
  base: CardFormValues,
  edited: CardFormValues,
  latest: CardFormValues,
): CardFormValues {
  const editedEntries = listChangedFields(base, edited).map(name => [
    name,
    edited[name],
  ]);
  const levelIds = new Set([
    ...latest.accessLevelIds,
    ...edited.accessLevelIds,
  ]);
  return {
    ...latest,
    ...Object.fromEntries(editedEntries),
    accessLevelIds: [...levelIds].filter(
      id =>
        !base.accessLevelIds.includes(id) ||
        (latest.accessLevelIds.includes(id) &&
          edited.accessLevelIds.includes(id)),
    ),
  };
}

type CardInput = Omit<Schemas['CardUpdate'], 'revision'>;

export function convertToCardInput({
  pin,
  isPinRemoved,
  ...fields
}: CardFormValues): CardInput {
  return {...fields, pin: isPinRemoved ? null : pin || undefined};
}

/** Returns the translation key of a refusal that belongs beside the card number. */
export function findNumberErrorKey(error: unknown): string | undefined {
  if (hasErrorCode(error, 'CARD_NUMBER_IN_USE')) {
    return 'cards.errors.numberInUse';
  }
  return hasErrorCode(error, 'CARD_NUMBER_REPORTED_LOST')
    ? 'cards.errors.numberReportedLost'
    : undefined;
}
