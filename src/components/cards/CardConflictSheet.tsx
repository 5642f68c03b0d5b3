import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {
  getCardFormValues,
  mergeCardValues,
  type CardFormValues,
} from '../../domain/cardForm';
import {listChangedFields} from '../../domain/formValues';
import {formatDateWithTime} from '../../i18n/cardText';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, spacing} from '../../theme';
import {AppText, Panel} from '../common';
import {ConflictSheet} from '../editor';
import {CardPhoto} from './CardPhoto';
import type {CardForm} from './useCardForm';
import {useLevelNames} from './useLevelNames';

const PHOTO_SIZE = 56;

type Props = {
  /** The version that someone else saved. */
  card: Card;
  form: CardForm;
};

export function CardConflictSheet({card, form}: Props) {
  const {t} = useTranslation();
  return (
    <ConflictSheet
      form={form}
      title={t('cards.conflict.title')}
      message={t('cards.conflict.message')}
    >
      <CardChanges card={card} form={form} />
    </ConflictSheet>
  );
}

function CardChanges({card, form: {base, values, photoChange}}: Props) {
  const {t} = useTranslation();
  const formatValues = useFormatValues();
  const latestValues = getCardFormValues(card);
  const theirTexts = formatValues(latestValues);
  const yourTexts = formatValues(values);
  const editedNames = listChangedFields(formatValues(base.values), yourTexts);
  const changedNames = listChangedFields(formatValues(base.values), theirTexts);
  const isStateDropped =
    editedNames.includes('state') &&
    mergeCardValues(base.values, values, latestValues).state !== values.state;
  const isPinChanged =
    card.hasPin !== base.record?.hasPin ||
    card.pinRevision !== base.record.pinRevision;
  const isPhotoChanged = card.photoId !== base.record?.photoId;
  const isPinEdited = values.pin !== '' || values.isPinRemoved;

  if (changedNames.length === 0 && !isPinChanged && !isPhotoChanged) {
    return null;
  }
  const describeChange = (isSet: boolean) =>
    t(isSet ? 'cards.conflict.changed' : 'cards.conflict.removed');
  return (
    <Panel>
      {changedNames.map(name => (
        <FieldChange
          key={name}
          label={t(`cards.fields.${name}`)}
          theirValue={theirTexts[name]}
          yourValue={editedNames.includes(name) && yourTexts[name]}
        />
      ))}
      {isPinChanged && (
        <FieldChange
          label={t('cards.pin.label')}
          theirValue={describeChange(card.hasPin)}
          yourValue={isPinEdited && describeChange(!values.isPinRemoved)}
        />
      )}
      {isPhotoChanged && (
        <View style={styles.photoRow}>
          <FieldChange
            label={t('cards.conflict.photo')}
            theirValue={describeChange(card.photoId !== null)}
            yourValue={
              photoChange !== undefined && describeChange(photoChange !== null)
            }
          />
          <CardPhoto
            cardId={card.id}
            photoId={card.photoId}
            name={getCardholderName(card)}
            size={PHOTO_SIZE}
          />
        </View>
      )}
      {isStateDropped && (
        <AppText color={colors.statusWarning}>
          {t('cards.conflict.stateDropped', {
            number: card.number,
            theirState: theirTexts.state,
            yourState: yourTexts.state,
          })}
        </AppText>
      )}
    </Panel>
  );
}

function useFormatValues() {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const getLevelName = useLevelNames();

  return ({validFrom, expiresOn, ...values}: CardFormValues) => ({
    firstName: values.firstName,
    lastName: values.lastName,
    number: values.number,
    department: values.department || t('audit.noValue'),
    email: values.email || t('audit.noValue'),
    notes: values.notes || t('audit.noValue'),
    state: t(`cards.states.${values.state}`),
    validFrom: validFrom
      ? formatDateWithTime(formatter, validFrom, values.validFromTime)
      : t('cards.validNow'),
    expiresOn: expiresOn
      ? formatDateWithTime(formatter, expiresOn, values.expiryTime)
      : t('cards.neverExpires'),
    accessLevelIds:
      values.accessLevelIds.map(getLevelName).sort().join(', ') ||
      t('cards.levels.noLevels'),
  });
}

type FieldChangeProps = {
  label: string;
  theirValue: string;
  /** False when the operator has not edited the field. */
  yourValue: string | false;
};

function FieldChange({label, theirValue, yourValue}: FieldChangeProps) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.change}>
      <AppText variant="label" color={colors.foregroundSecondary}>
        {label}
      </AppText>
      <AppText>{t('cards.conflict.theirValue', {value: theirValue})}</AppText>
      {yourValue !== false && (
        <AppText color={colors.statusWarning}>
          {t('cards.conflict.yourValue', {value: yourValue})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  change: {flexShrink: 1},
  photoRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
