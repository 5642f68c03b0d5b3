import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, FormTextField, TextField} from '../common';
import type {CardForm} from './useCardForm';

type Props = {
  methods: CardForm['methods'];
  hasPin: boolean;
  isPinRemoved: boolean;
  isReadOnly: boolean;
};

/** The server never returns a PIN, so the field only ever holds a new one. */
export function PinField({methods, hasPin, isPinRemoved, isReadOnly}: Props) {
  const {t} = useTranslation();

  function toggleRemoval() {
    methods.setValue('pin', '', {shouldValidate: true});
    methods.setValue('isPinRemoved', !isPinRemoved);
  }

  return (
    <>
      {isReadOnly || isPinRemoved ? (
        <TextField
          label={t('cards.pin.label')}
          value={t(
            hasPin && !isPinRemoved ? 'cards.pin.isSet' : 'cards.pin.isNotSet',
          )}
          hint={isPinRemoved ? t('cards.pin.removedHint') : undefined}
          readOnly
        />
      ) : (
        <FormTextField
          control={methods.control}
          name="pin"
          label={t(hasPin ? 'cards.pin.new' : 'cards.pin.optional')}
          placeholder={t('cards.pin.format')}
          hint={hasPin ? t('cards.pin.keptHint') : undefined}
          isSecret
          inputMode="numeric"
          enterKeyHint="done"
          // Both props keep password managers from offering to store the cardholder's PIN.
          textContentType="oneTimeCode"
          importantForAutofill="no"
        />
      )}
      {(hasPin || isPinRemoved) && !isReadOnly && (
        <Button
          label={t(isPinRemoved ? 'cards.pin.keep' : 'cards.pin.remove')}
          variant="secondary"
          isCompact
          onPress={toggleRemoval}
          style={styles.removalButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removalButton: {alignSelf: 'flex-start'},
});
