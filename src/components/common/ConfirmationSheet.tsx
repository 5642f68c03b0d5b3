import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {ButtonStack} from './ButtonStack';
import {BottomSheet, type BottomSheetProps} from './BottomSheet';

type Props = Omit<
  BottomSheetProps,
  'footer' | 'hasOwnList' | 'hasCloseButton'
> & {
  /** Names the action, never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
};

/** `title` names the target and `message` the consequence. */
export function ConfirmationSheet({
  confirmLabel,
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
