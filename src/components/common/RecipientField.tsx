import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';
import {
  applyRecipientText,
  listRecipients,
  MAX_RECIPIENT_COUNT,
  type RecipientInput,
} from '../../domain/recipients';
import {isValidAddress} from '../../generated/emailAddress';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppTextInput} from './AppTextInput';
import {Chip} from './Chip';
import {Field, inputStyles} from './Field';

/** Bounds the chips that pasting a whole document would create. */
const MAX_TEXT_LENGTH = 3000;

type Props = {
  value: RecipientInput;
  onChange: (value: RecipientInput) => void;
  error?: string;
  maxCount?: number;
};

export function RecipientField({
  value,
  onChange,
  error,
  maxCount = MAX_RECIPIENT_COUNT,
}: Props) {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const {addresses, text} = value;
  const recipients = listRecipients(value);

  function renderChip(address: string) {
    return isValidAddress(address) ? (
      <Chip
        key={address}
        label={address}
        accessibilityLabel={t('common.remove', {name: address})}
        isSelected
        trailingIcon="close"
        onPress={() =>
          onChange({
            addresses: addresses.filter(other => other !== address),
            text,
          })
        }
      />
    ) : (
      <Chip
        key={address}
        label={address}
        accessibilityLabel={t('reports.recipients.correct', {address})}
        isInvalid
        leadingIcon="alert"
        trailingIcon="edit"
        onPress={() => {
          onChange({
            addresses: recipients.filter(other => other !== address),
            text: address,
          });
          inputRef.current?.focus();
        }}
      />
    );
  }

  return (
    <Field
      label={joinDetails(
        t('reports.recipients.label'),
        t('reports.recipients.usage', {
          recipientCount: recipients.length,
          maxCount,
        }),
      )}
      error={error}
    >
      <View
        style={[
          inputStyles.box,
          styles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        {addresses.map(renderChip)}
        <AppTextInput
          ref={inputRef}
          aria-label={t('reports.recipients.label')}
          accessibilityHint={error}
          value={text}
          placeholder={t(
            addresses.length > 0
              ? 'reports.recipients.addAnother'
              : 'reports.recipients.placeholder',
          )}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          // Keeps the keyboard open for the next address.
          blurOnSubmit={text === ''}
          returnKeyType="done"
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={nextText =>
            onChange(applyRecipientText(addresses, nextText))
          }
          onSubmitEditing={() => onChange({addresses: recipients, text: ''})}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.text, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {flexWrap: 'wrap', gap: 6, padding: 6},
  input: {minWidth: 140, minHeight: 34, paddingHorizontal: spacing.sm},
});
