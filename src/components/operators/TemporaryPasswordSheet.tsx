import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Operator} from '../../api/operators';
import {colors} from '../../theme';
import {
  AppText,
  BottomSheet,
  Button,
  ButtonStack,
  DetailRow,
  RowGroup,
} from '../common';
import {SecretText} from '../credentials';

type Props = {
  operator: Operator;
  /** Null when the response with the password was lost. Undefined shows no sheet. */
  password: string | null | undefined;
  /** Called after the sheet has closed, as is `onReset`. */
  onClose: () => void;
  onReset: () => void;
};

export function TemporaryPasswordSheet({
  operator,
  password,
  onClose,
  onReset,
}: Props) {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<'close' | 'reset'>();
  const isLost = password === null;
  const outcome = isLost ? 'lost' : 'shown';

  function handleHidden() {
    setChoice(undefined);
    onClose();
    if (choice === 'reset') {
      onReset();
    }
  }

  return (
    <BottomSheet
      isVisible={password !== undefined && choice === undefined}
      icon="key"
      tone={isLost ? 'warning' : 'primary'}
      title={t(`operators.temporaryPassword.${outcome}.title`, {
        name: operator.displayName,
      })}
      message={t(`operators.temporaryPassword.${outcome}.message`)}
      onClose={() => setChoice('close')}
      onHidden={handleHidden}
      footer={
        <ButtonStack>
          {isLost && (
            <Button
              label={t('operators.actions.resetPassword.label')}
              onPress={() => setChoice('reset')}
            />
          )}
          <Button
            variant={isLost ? 'secondary' : 'primary'}
            label={t(isLost ? 'common.close' : 'common.done')}
            onPress={() => setChoice('close')}
          />
        </ButtonStack>
      }
    >
      {password && (
        <>
          <RowGroup>
            <DetailRow
              label={t('operators.fields.username')}
              value={operator.username}
            />
          </RowGroup>
          <SecretText text={password} isLarge />
          <AppText
            variant="secondary"
            color={colors.foregroundSecondary}
            isCentered
          >
            {t('operators.temporaryPassword.copyHint')}
          </AppText>
        </>
      )}
    </BottomSheet>
  );
}
