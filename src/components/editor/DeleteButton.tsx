import {useState, type ComponentProps} from 'react';
import {Keyboard} from 'react-native';
import type {Write} from '../../queries/useWrite';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {ConfirmationSheet, ErrorBanner, IconButton} from '../common';

type SheetProps = ComponentProps<typeof ConfirmationSheet>;

type Props = {
  deletion: Write<void, void>;
  label: string;
  title: string;
  message: string;
  successMessage: string;
  isDisabled: boolean;
  /** Replaces the confirmation while the record cannot be deleted. */
  refusal?: Omit<SheetProps, 'isVisible' | 'onClose'>;
  onDeleted: () => void;
};

/** An editor's bin button with its confirmation. Keep it mounted when the record disappears, so that an unconfirmed deletion can be retried. */
export function DeleteButton({
  deletion,
  label,
  title,
  message,
  successMessage,
  isDisabled,
  refusal,
  onDeleted,
}: Props) {
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmAction() {
    if (refusal) {
      setIsSheetOpen(false);
      refusal.onConfirm();
      return;
    }
    deletion.mutate(undefined, {
      onSuccess() {
        showToast(successMessage);
        setIsSheetOpen(false);
      },
    });
  }

  return (
    <>
      <IconButton
        icon="trash"
        label={label}
        isDisabled={isDisabled || !isOnline}
        onPress={() => {
          Keyboard.dismiss();
          deletion.reset();
          setIsSheetOpen(true);
        }}
      />
      {/* One sheet serves both cases, because iOS cannot present a sheet while another closes. */}
      <ConfirmationSheet
        {...(refusal ?? {
          icon: 'trash',
          title,
          message,
          confirmLabel: label,
          isDestructive: true,
          isConfirmDisabled: !isOnline,
        })}
        isVisible={isSheetOpen}
        isBusy={deletion.isPending}
        onConfirm={confirmAction}
        onClose={() => !deletion.isPending && setIsSheetOpen(false)}
        onHidden={() => deletion.isSuccess && onDeleted()}
      >
        {deletion.error && !refusal && <ErrorBanner error={deletion.error} />}
      </ConfirmationSheet>
    </>
  );
}
