import {useTranslation} from 'react-i18next';
import type {IconName} from '../icons';
import {Button} from './Button';
import {ButtonStack} from './ButtonStack';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';

type Props = Omit<
  BottomSheetProps,
  'footer' | 'hasOwnList' | 'hasCloseButton'
> & {
  /** Names the action, never "OK". */
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
};

/** `title` names the target and `message` the consequence. */
export function ConfirmationSheet({
  confirmLabel,
  confirmIcon,
  cancelLabel,
  onConfirm,
  isDestructive,
  isConfirmDisabled,
  isBusy,
  ...sheetProps
}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      tone={isDestructive ? 'critical' : 'primary'}
      hasCloseButton={false}
      {...sheetProps}
      footer={
        <ButtonStack>
          <Button
            label={confirmLabel}
            icon={confirmIcon}
            variant={isDestructive ? 'destructive' : 'primary'}
            isDisabled={isConfirmDisabled}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </ButtonStack>
      }
    />
  );
}
