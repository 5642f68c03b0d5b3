import {useTranslation} from 'react-i18next';
import type {RollCallPerson} from '../../api/rollCalls';
import {useRemovePerson} from '../../queries/rollCallMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {ConfirmationSheet, ErrorBanner} from '../common';

type Props = {
  rollCallId: string;
  /** Must keep its value while the sheet closes. */
  person: RollCallPerson | undefined;
  isVisible: boolean;
  onClose: () => void;
};

export function RemovePersonSheet({
  rollCallId,
  person,
  isVisible,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const removal = useRemovePerson(rollCallId);

  function closeSheet() {
    onClose();
    removal.reset();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={closeSheet}
      icon="trash"
      title={t('rollCall.remove.question', {name: person?.name})}
      message={t('rollCall.remove.consequence', {name: person?.addedBy})}
      confirmLabel={t('rollCall.remove.label')}
      isDestructive
      isConfirmDisabled={!isOnline}
      isBusy={removal.isPending}
      onConfirm={() =>
        person && removal.mutate(person.id, {onSuccess: closeSheet})
      }
    >
      {removal.error && <ErrorBanner error={removal.error} />}
    </ConfirmationSheet>
  );
}
