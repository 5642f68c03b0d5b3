import {useState} from 'react';
import {Controller, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CARD_STATES, listLostNumbers} from '../../domain/card';
import type {CardSiteAccess} from '../../domain/siteAccess';
import {isBlockingStateChange} from '../../generated/cardSiteRules';
import {getFieldErrorText} from '../../i18n/errorText';
import {useFormatter} from '../../i18n/useFormatter';
import {spacing} from '../../theme';
import {
  Banner,
  Chip,
  ChipGroup,
  DateTimeField,
  Field,
  FormTextField,
  SegmentedControl,
} from '../common';
import type {FoundCard} from './CardFoundSheet';
import {LevelField} from './LevelField';
import {LostNumberBanner} from './LostNumberBanner';
import {PinField} from './PinField';
import type {CardForm} from './useCardForm';

/** Narrower fields wrap onto lines of their own. */
const MIN_FIELD_WIDTH = 150;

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
  onReportFound: (foundCard: FoundCard) => void;
};

export function CardFields({
  form: {methods, base, values, lostNumberRefusal},
  hasPin,
  isReadOnly,
  siteAccess,
  isSaving,
  suggestedNumber,
  onReplace,
  onReportFound,
}: Props) {
  const {t} = useTranslation();
  const {getSiteDate} = useFormatter();
  const {fontScale} = useWindowDimensions();
  const {control, setFocus, setValue, trigger} = methods;
  const {errors} = useFormState({control});
  const [isInitiallyBlank] = useState(values.firstName === '');
  const columnStyle = [styles.column, {flexBasis: MIN_FIELD_WIDTH * fontScale}];
  const areDetailsReadOnly = isReadOnly || siteAccess === 'none';
  const isCredentialReadOnly = isReadOnly || siteAccess !== 'every';
  const storedState = base.record?.state ?? values.state;
  const states = CARD_STATES.filter(
    state =>
      siteAccess !== 'some' ||
      state === storedState ||
      isBlockingStateChange(storedState, state),
  );

  function setDate(name: 'validFrom' | 'expiresOn', date: string | null) {
    setValue(name, date);
    trigger('expiresOn');
  }

  /** A number that is stored as lost leaves that state only through "Card found". */
  function changeState(state: CardForm['values']['state']) {
    const lostNumber =
      base.record &&
      listLostNumbers(base.record).find(
        ({number}) => number === values.number.trim(),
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
      <View style={styles.columns}>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="firstName"
          label={t('cards.fields.firstName')}
          autoFocus={isInitiallyBlank}
          readOnly={areDetailsReadOnly}
          onSubmitEditing={() => setFocus('lastName')}
          style={columnStyle}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="lastName"
          label={t('cards.fields.lastName')}
          readOnly={areDetailsReadOnly}
          onSubmitEditing={() => setFocus('number')}
          style={columnStyle}
        />
      </View>
      <FormTextField
        control={control}
        name="number"
        label={t('cards.fields.number')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        readOnly={isCredentialReadOnly}
      />
      {lostNumberRefusal && (
        <LostNumberBanner
          {...lostNumberRefusal}
          onReportFound={() =>
            onReportFound({
              number: lostNumberRefusal.number,
              restoredState: null,
            })
          }
        />
      )}
      {suggestedNumber !== undefined && values.number === '' && (
        <ChipGroup>
          <Chip
            label={t('cards.useNextNumber', {number: suggestedNumber})}
            leadingIcon="arrowUp"
            onPress={() =>
              setValue('number', suggestedNumber, {shouldValidate: true})
            }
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
      <View style={styles.columns}>
        <DateTimeField
          mode="date"
          label={t('cards.fields.validFrom')}
          placeholder={t('cards.validNow')}
          value={values.validFrom}
          isReadOnly={isCredentialReadOnly}
          onChange={date => setDate('validFrom', date)}
          onClear={() => setDate('validFrom', null)}
          style={columnStyle}
        />
        <DateTimeField
          mode="date"
          label={t('cards.fields.expiresOn')}
          placeholder={t('cards.neverExpires')}
          value={values.expiresOn}
          error={getFieldErrorText(t, errors.expiresOn)}
          hint={
            values.expiresOn !== null && values.expiresOn < getSiteDate()
              ? t('cards.pastExpiry')
              : undefined
          }
          isReadOnly={isCredentialReadOnly}
          onChange={date => setDate('expiresOn', date)}
          onClear={() => setDate('expiresOn', null)}
          style={columnStyle}
        />
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  // Input during the request would not be part of what is saved.
  saving: {pointerEvents: 'none'},
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: spacing.md,
  },
  column: {flexGrow: 1},
});
