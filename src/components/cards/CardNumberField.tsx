import type {ComponentProps} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {normalizeCardNumber} from '../../domain/cardForm';
import {FormTextField} from '../common';

/** Both keyboards have the hyphen of "12-345". */
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Also takes a facility code and a number, and shows the number that they make. */
export function CardNumberField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
) {
  const {t} = useTranslation();
  const text: string = useWatch({control: props.control, name: props.name});
  const number = normalizeCardNumber(text);
  return (
    <FormTextField
      keyboardType={KEYBOARD_TYPE}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      placeholder={t('cardProfile.number.placeholder')}
      hint={
        number === text.trim()
          ? undefined
          : t('cardProfile.number.result', {number})
      }
      {...props}
    />
  );
}
