import * as yup from 'yup';
import {hasErrorCode} from '../api/apiError';
import type {Card} from '../api/cards';
import type {Schemas} from '../api/types';
import {parseCardNumber} from '../generated/facilityCode';
import {hasOrderedDates} from '../generated/validityPeriod';
import {CARD_STATES} from './card';
import {listChangedFields, mergeFields, mergeIds} from './formValues';

export const MAX_NAME_LENGTH = 50;
export const MAX_LEVEL_COUNT = 100;
export const CARD_NUMBER_PATTERN = /^\d{1,20}$/;
export const PIN_PATTERN = /^\d{4,6}$/;

export const MAX_DEPARTMENT_LENGTH = 100;
export const MAX_NOTES_LENGTH = 1000;
export const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MAX_EMAIL_LENGTH = 254;

/** Converts "12-345" to 1200345, and only trims other text. */
export function normalizeCardNumber(text: string): string {
  return parseCardNumber(text.trim()) ?? text.trim();
}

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
    .transform(normalizeCardNumber)
    .defined()
    .matches(CARD_NUMBER_PATTERN, ({value}) =>
      /^\d+-\d+$/.test(value)
        ? 'cards.errors.facilityCodeInvalid'
        : 'cards.errors.numberInvalid',
    ),
  department: yup
    .string()
    .trim()
    .defined()
    .max(MAX_DEPARTMENT_LENGTH, 'cards.errors.departmentTooLong'),
  email: yup
    .string()
    .trim()
    .defined()
    .max(MAX_EMAIL_LENGTH, 'cards.errors.emailInvalid')
    .matches(EMAIL_PATTERN, {
      message: 'cards.errors.emailInvalid',
      excludeEmptyString: true,
    }),
  notes: yup
    .string()
    .trim()
    .defined()
    .max(MAX_NOTES_LENGTH, 'cards.errors.notesTooLong'),
  state: yup.string().oneOf(CARD_STATES).required(),
  validFrom: yup.string().nullable().defined(),
  validFromTime: yup.string().nullable().defined(),
  expiryTime: yup.string().nullable().defined(),
  expiresOn: yup
    .string()
    .nullable()
    .defined()
    .test(
      'dateOrder',
      'cards.errors.expiryBeforeStart',
      (expiresOn, {parent}) =>
        !expiresOn || !parent.validFrom || expiresOn >= parent.validFrom,
    )
    .test(
      'timeOrder',
      'cards.errors.endBeforeStart',
      (expiresOn, {parent}) =>
        expiresOn !== parent.validFrom || hasOrderedDates(parent),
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
  /** A new JPEG in base64. Empty keeps the stored photo. */
  photo: yup.string().defined(),
  isPhotoRemoved: yup.boolean().required(),
});

export const replacementFormSchema = cardFormSchema.pick(['number']);

export type CardFormValues = yup.InferType<typeof cardFormSchema>;

/** A new JPEG in base64, null to remove the photo, or undefined to keep it. */
export type PhotoChange = string | null | undefined;

export function getPhotoChange({
  photo,
  isPhotoRemoved,
}: CardFormValues): PhotoChange {
  return isPhotoRemoved ? null : photo || undefined;
}

export function getCardFormValues(card: Partial<Card> = {}): CardFormValues {
  return {
    firstName: card.firstName ?? '',
    lastName: card.lastName ?? '',
    number: card.number ?? '',
    state: card.state ?? 'active',
    validFrom: card.validFrom ?? null,
    validFromTime: card.validFromTime ?? null,
    expiresOn: card.expiresOn ?? null,
    expiryTime: card.expiryTime ?? null,
    department: card.department ?? '',
    email: card.email ?? '',
    notes: card.notes ?? '',
    accessLevelIds: card.accessLevelIds ?? [],
    pin: '',
    isPinRemoved: false,
    photo: '',
    isPhotoRemoved: false,
  };
}

/** People who are enrolled one after another usually share their department, dates and levels. */
export function getNextCardFormValues(previousCard: Card): CardFormValues {
  const {
    department,
    validFrom,
    validFromTime,
    expiresOn,
    expiryTime,
    accessLevelIds,
  } = previousCard;
  return getCardFormValues({
    department,
    validFrom,
    validFromTime,
    expiresOn,
    expiryTime,
    accessLevelIds,
  });
}

/** Keeps leading zeros. Returns undefined after the highest number. */
export function getNextCardNumber(number: string): string | undefined {
  const nextNumber = String(BigInt(number) + BigInt(1)).padStart(
    number.length,
    '0',
  );
  return CARD_NUMBER_PATTERN.test(nextNumber) ? nextNumber : undefined;
}

/** The photo is left out, because it has a request of its own. */
export function hasCardFieldChanges(
  base: CardFormValues,
  edited: CardFormValues,
): boolean {
  return listChangedFields(base, edited).some(
    name => name !== 'photo' && name !== 'isPhotoRemoved',
  );
}

/** A new photo changes `photoId` and `updatedAt`, but not `revision`. */
export function isNewerCard(latest: Card, base: Card): boolean {
  return (
    latest.revision > base.revision ||
    (latest.photoId !== base.photoId && latest.updatedAt >= base.updatedAt)
  );
}

/**
 * Applies the operator's edits since `base` to the `latest` values. The edited `state` is discarded in two
 * cases: "lost" describes a number that has since been replaced, or it would undo a report of a loss.
 */
export function mergeCardValues(
  base: CardFormValues,
  edited: CardFormValues,
  latest: CardFormValues,
): CardFormValues {
  const merged = mergeFields(base, edited, latest);
  const isStateObsolete =
    edited.state === 'lost'
      ? latest.number !== base.number
      : latest.state === 'lost' && base.state !== 'lost';
  return {
    ...merged,
    state: isStateObsolete ? latest.state : merged.state,
    accessLevelIds: mergeIds(
      base.accessLevelIds,
      edited.accessLevelIds,
      latest.accessLevelIds,
    ),
  };
}

type CardInput = Omit<Schemas['CardUpdate'], 'revision'>;

export function convertToCardInput(values: CardFormValues): CardInput {
  return {
    firstName: values.firstName,
    lastName: values.lastName,
    number: values.number,
    state: values.state,
    validFrom: values.validFrom,
    validFromTime: values.validFrom && values.validFromTime,
    expiresOn: values.expiresOn,
    expiryTime: values.expiresOn && values.expiryTime,
    department: values.department || null,
    email: values.email || null,
    notes: values.notes || null,
    accessLevelIds: values.accessLevelIds,
    pin: values.isPinRemoved ? null : values.pin || undefined,
  };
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
