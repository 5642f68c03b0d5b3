import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Operator, OperatorAction} from '../../api/operators';
import {getErrorText} from '../../i18n/errorText';
import {findOperatorErrorText} from '../../i18n/operatorText';
import {useOperatorAction} from '../../queries/operators';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {Banner, ConfirmationSheet} from '../common';
import type {IconName} from '../icons';

export const ICON_BY_ACTION: Record<OperatorAction, IconName> = {
  resetPassword: 'key',
  resetTwoStep: 'phone',
  endSessions: 'exit',
  unlock: 'unlock',
  disable: 'userOff',
  enable: 'user',
};

type Props = {
  operator: Operator;
  /** Undefined closes the sheet. */
  action: OperatorAction | undefined;
  onClose: () => void;
  /** Called after the sheet has closed, because iOS cannot present the next one earlier. */
  onPassword: (temporaryPassword: string | null) => void;
};

export function OperatorActionSheet({
  operator,
  action: openAction,
  onClose,
  onPassword,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const passwordRef = useRef<string | null>(undefined);
  const write = useOperatorAction(operator.id, password => {
    passwordRef.current = password;
  });
  // Keeps the text while the sheet closes.
  const [action, setAction] = useState<OperatorAction>('resetPassword');
  if (openAction && openAction !== action) {
    setAction(openAction);
  }
  const name = operator.displayName;

  function confirmAction() {
    write.mutate(action, {
      onSuccess() {
        if (action !== 'resetPassword') {
          showToast(t(`operators.actions.${action}.done`, {name}));
        }
        onClose();
      },
    });
  }

  function handleHidden() {
    write.reset();
    if (passwordRef.current !== undefined) {
      onPassword(passwordRef.current);
      passwordRef.current = undefined;
    }
  }

  return (
    <ConfirmationSheet
      isVisible={openAction !== undefined}
      icon={ICON_BY_ACTION[action]}
      title={t(`operators.actions.${action}.title`, {name})}
      message={t(`operators.actions.${action}.message`)}
      confirmLabel={t(`operators.actions.${action}.label`)}
      isDestructive={action !== 'unlock' && action !== 'enable'}
      isConfirmDisabled={!isOnline}
      isBusy={write.isPending}
      onConfirm={confirmAction}
      onClose={() => !write.isPending && onClose()}
      onHidden={handleHidden}
    >
      {write.error && (
        <Banner
          tone="critical"
          {...(findOperatorErrorText(t, write.error) ??
            getErrorText(t, write.error))}
        />
      )}
    </ConfirmationSheet>
  );
}
