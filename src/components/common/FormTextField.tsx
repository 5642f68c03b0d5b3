import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getFieldErrorText} from '../../i18n/errorText';
import {useScrollToFirstError} from './fieldErrors';
import {TextField, type TextFieldProps} from './TextField';

type Props<Values extends FieldValues> = Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  onBlur,
  ...textFieldProps
}: Props<Values>) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  useScrollToFirstError(control);
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={getFieldErrorText(t, fieldState.error)}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      {...textFieldProps}
    />
  );
}
