import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isAfterPeriod} from '../../generated/validityPeriod';
import {getFieldErrorText} from '../../i18n/errorText';
import {useFormatter} from '../../i18n/useFormatter';
import {DateTimeField, FieldColumns} from '../common';
import type {CardForm} from './useCardForm';

type Props = Pick<CardForm, 'methods' | 'values'> & {isReadOnly: boolean};
type FieldName = 'validFrom' | 'validFromTime' | 'expiresOn' | 'expiryTime';

/** A time appears beside its date once that is set. */
export function ValidityFields({methods, values, isReadOnly}: Props) {
  const {t} = useTranslation();
  const {getLocalMinute} = useFormatter();
  const {errors} = useFormState({control: methods.control});

  function setValues(names: FieldName[], value: string | null) {
    names.forEach(name => methods.setValue(name, value));
    methods.trigger('expiresOn');
  }

  const getFieldProps = (name: FieldName, ...dependentNames: FieldName[]) => ({
    label: t(`cards.fields.${name}`),
    value: values[name],
    isReadOnly,
    onChange: (value: string) => setValues([name], value),
    onClear: () => setValues([name, ...dependentNames], null),
  });

  return (
    <>
      <FieldColumns>
        <DateTimeField
          mode="date"
          placeholder={t('cards.validNow')}
          {...getFieldProps('validFrom', 'validFromTime')}
        />
        {values.validFrom !== null && (
          <DateTimeField
            mode="time"
            placeholder={t('cardProfile.startOfDay')}
            {...getFieldProps('validFromTime')}
          />
        )}
      </FieldColumns>
      <FieldColumns>
        <DateTimeField
          mode="date"
          placeholder={t('cards.neverExpires')}
          error={getFieldErrorText(t, errors.expiresOn)}
          hint={
            isAfterPeriod(values, getLocalMinute())
              ? t('cards.pastExpiry')
              : undefined
          }
          {...getFieldProps('expiresOn', 'expiryTime')}
        />
        {values.expiresOn !== null && (
          <DateTimeField
            mode="time"
            placeholder={t('cardProfile.endOfDay')}
            {...getFieldProps('expiryTime')}
          />
        )}
      </FieldColumns>
    </>
  );
}
