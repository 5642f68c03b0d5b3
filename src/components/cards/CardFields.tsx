import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_STATES, listLostNumbers} from '../../domain/card';
import {normalizeCardNumber} from '../../domain/cardForm';
import {isBlockingStateChange} from '../../generated/cardSiteRules';
import {getFieldErrorText} from '../../i18n/errorText';
import {spacing} from '../../theme';
import {
  Banner,
  Chip,
  ChipGroup,
  Field,
  FieldColumns,
  FormTextField,
  SegmentedControl,
} from '../common';
import type {FoundCard} from './CardFoundSheet';
import {CardNumberField} from './CardNumberField';
import {LevelField} from './LevelField';
import {LostNumberBanner} from './LostNumberBanner';
import {PersonFields} from './PersonFields';
import {PinField} from './PinField';
import {SameNameNotice} from './SameNameNotice';
import type {CardSiteAccess} from './cardSiteAccess';
import type {CardForm} from './useCardForm';
import {ValidityFields} from './ValidityFields';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  // Autofill is off because it would suggest the operator's name for the cardholder.
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

type Props = {
  form: CardForm;
  hasPin: boolean;
  isReadOnly: boolean;
  siteAccess: CardSiteAccess;
  isSaving: boolean;
  suggestedNumber: string | undefined;
  /** Undefined while the card cannot be replaced. */
  onReplace: (() => void) | undefined;
  /** Undefined while offline. */
  onReadNumber: (() => void) | undefined;
  onReportFound: (foundCard: FoundCard) => void;
};

export function CardFields({
  form: {methods, base, values, lostNumberError},
  hasPin,
  isReadOnly,
  siteAccess,
  isSaving,
  suggestedNumber,
  onReplace,
  onReadNumber,
  onReportFound,
}: Props) {
  const {t} = useTranslation();
  const {control, setFocus, setValue} = methods;
  const [isInitiallyBlank] = useState(values.firstName === '');
  const areDetailsReadOnly = isReadOnly || siteAccess === 'none';
  const isCredentialReadOnly = isReadOnly || siteAccess !== 'every';
  const storedState = base.record?.state ?? values.state;
  const states = CARD_STATES.filter(
    state =>
      siteAccess !== 'some' ||
      state === storedState ||
      isBlockingStateChange(storedState, state),
  );

  /** A number that is stored as lost leaves that state only through "Card found". */
  function changeState(state: CardForm['values']['state']) {
    const lostNumber =
      base.record &&
      listLostNumbers(base.record).find(
        ({number}) => number === normalizeCardNumber(values.number),
      );
    if (lostNumber && state !== 'lost') {
      onReportFound(lostNumber);
    } else {
      setValue('state', state);
    }
  }

  return (
    // Otherwise `saving` ends the view's flattening, which moves the native inputs and drops their focus.
    <View
      collapsable={false}
      style={[styles.fields, isSaving && styles.saving]}
    >
      <FieldColumns>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="firstName"
          label={t('cards.fields.firstName')}
          autoFocus={isInitiallyBlank}
          readOnly={areDetailsReadOnly}
          onSubmitEditing={() => setFocus('lastName')}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="lastName"
          label={t('cards.fields.lastName')}
          readOnly={areDetailsReadOnly}
          onSubmitEditing={() => setFocus('number')}
        />
      </FieldColumns>
      <SameNameNotice values={values} base={base} />
      <CardNumberField
        control={control}
        name="number"
        label={t('cards.fields.number')}
        readOnly={isCredentialReadOnly}
      />
      {lostNumberError && (
        <LostNumberBanner
          {...lostNumberError}
          onReportFound={() =>
            onReportFound({
              number: lostNumberError.number,
              restoredState: null,
            })
          }
        />
      )}
      {!isCredentialReadOnly && (
        <ChipGroup>
          {suggestedNumber !== undefined && values.number === '' && (
            <Chip
              label={t('cards.useNextNumber', {number: suggestedNumber})}
              leadingIcon="arrowUp"
              onPress={() =>
                setValue('number', suggestedNumber, {shouldValidate: true})
              }
            />
          )}
          <Chip
            label={t('cardProfile.reader.title')}
            leadingIcon="door"
            isDisabled={!onReadNumber}
            onPress={() => onReadNumber?.()}
          />
        </ChipGroup>
      )}
      <Field label={t('cards.fields.state')}>
        <SegmentedControl
          label={t('cards.fields.state')}
          options={states.map(value => ({
            value,
            label: t(`cards.states.${value}`),
          }))}
          value={values.state}
          isDisabled={areDetailsReadOnly}
          onChange={changeState}
        />
      </Field>
      {values.state === 'lost' && onReplace && (
        <Banner
          tone="warning"
          icon="replace"
          title={t('cards.replace.offer')}
          message={t('cards.replace.hint')}
          onPress={onReplace}
        />
      )}
      <ValidityFields
        methods={methods}
        values={values}
        isReadOnly={isCredentialReadOnly}
      />
      <Controller
        control={control}
        name="accessLevelIds"
        render={({field, fieldState}) => (
          <LevelField
            label={t('cards.fields.accessLevelIds')}
            levelIds={field.value}
            error={getFieldErrorText(t, fieldState.error)}
            isReadOnly={isReadOnly}
            onChange={field.onChange}
          />
        )}
      />
      <PinField
        methods={methods}
        hasPin={hasPin}
        isPinRemoved={values.isPinRemoved}
        isReadOnly={isCredentialReadOnly}
      />
      <PersonFields
        methods={methods}
        values={values}
        base={base}
        isReadOnly={areDetailsReadOnly}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  // Input during the request would not be part of what is saved.
  saving: {pointerEvents: 'none'},
});
