import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {MAX_PERSON_NAME_LENGTH} from '../../domain/rollCall';
import {useOpenDraft, useRestoredDraft} from '../../hooks/useDraft';
import {useAddPerson} from '../../queries/rollCallMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {
  Banner,
  BottomSheet,
  Button,
  ButtonStack,
  ErrorBanner,
  TextField,
} from '../common';

type Props = {
  rollCallId: string;
  /** Fills the field until the operator edits it. */
  initialName: string;
  isVisible: boolean;
  onClose: () => void;
};

export function AddPersonSheet({
  rollCallId,
  initialName,
  isVisible,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const draftName = `rollCallPerson:${rollCallId}` as const;
  const [editedName, setEditedName] = useState(useRestoredDraft(draftName));
  useOpenDraft(draftName, editedName || undefined);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const addition = useAddPerson(rollCallId);
  const name = editedName ?? initialName;
  const isNameMissing = name.trim() === '';

  function closeSheet() {
    onClose();
    setEditedName(undefined);
    setIsSubmitted(false);
    addition.reset();
  }

  function renderAddButton(status: 'safe' | 'missing') {
    const isSafe = status === 'safe';
    function submitPerson() {
      setIsSubmitted(true);
      if (!isNameMissing) {
        addition.mutate(
          {name: name.trim(), isSafe},
          {
            onSuccess() {
              closeSheet();
              showToast(
                t(`rollCall.add.done.${status}`, {name: name.trim()}),
                isSafe ? 'secure' : 'warning',
              );
            },
          },
        );
      }
    }
    return (
      <Button
        variant={isSafe ? 'primary' : 'secondary'}
        label={t(`rollCall.add.${status}`)}
        isDisabled={!isOnline}
        isBusy={addition.isPending && addition.variables?.isSafe === isSafe}
        onPress={submitPerson}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      // Closing during the request would hide its failure.
      onClose={() => !addition.isPending && closeSheet()}
      title={t('rollCall.add.title')}
      message={t('rollCall.add.message')}
      footer={
        <ButtonStack>
          {renderAddButton('safe')}
          {renderAddButton('missing')}
        </ButtonStack>
      }
    >
      {hasErrorCode(addition.error, 'ROLL_CALL_ENDED') ? (
        <Banner tone="critical" title={t('rollCall.hasEnded')} />
      ) : (
        addition.error && <ErrorBanner error={addition.error} />
      )}
      <TextField
        label={t('rollCall.add.name')}
        value={name}
        onChangeText={setEditedName}
        error={
          isSubmitted && isNameMissing
            ? t('rollCall.add.nameRequired')
            : undefined
        }
        maxLength={MAX_PERSON_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
    </BottomSheet>
  );
}
