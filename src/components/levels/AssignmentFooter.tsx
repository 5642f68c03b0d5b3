import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {AccessLevel} from '../../api/accessLevels';
import {hasErrorCode} from '../../api/apiError';
import {
  createAssignmentChange,
  MAX_ASSIGNMENT_COUNT,
  type PendingAssignments,
} from '../../domain/assignment';
import {getErrorText} from '../../i18n/errorText';
import {useChangeAssignments} from '../../queries/accessLevelMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {Banner, Button, ConfirmationSheet} from '../common';

type Props = {
  level: AccessLevel;
  pending: PendingAssignments;
  onSaved: () => void;
};

export function AssignmentFooter({level, pending, onSaved}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const save = useChangeAssignments(level.id);
  const [isConfirming, setIsConfirming] = useState(false);

  const change = createAssignmentChange(pending);
  const addCount = change.addCardIds.length;
  const removeCount = change.removeCardIds.length;
  const isOverLimit = Math.max(addCount, removeCount) > MAX_ASSIGNMENT_COUNT;
  const hasChanges = addCount + removeCount > 0;
  const {title, message, actionLabel} = describeChange(
    t,
    level.name,
    addCount,
    removeCount,
  );

  function saveAssignments() {
    save.mutate(change, {
      onSuccess({name, cardCount}) {
        showToast(t('levels.assignment.saved', {name, count: cardCount}));
        setIsConfirming(false);
        onSaved();
      },
    });
  }

  return (
    <>
      {isOverLimit && (
        <Banner
          tone="warning"
          title={t('levels.assignment.overLimit', {
            maxCount: MAX_ASSIGNMENT_COUNT,
          })}
        />
      )}
      <Button
        label={hasChanges ? actionLabel : t('levels.assignment.selectCards')}
        isDisabled={!isOnline || !hasChanges || isOverLimit}
        onPress={() => {
          Keyboard.dismiss();
          save.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        icon="key"
        title={title}
        message={message}
        confirmLabel={actionLabel}
        isDestructive={addCount === 0}
        isConfirmDisabled={!isOnline}
        isBusy={save.isPending}
        onConfirm={saveAssignments}
        onClose={() => !save.isPending && setIsConfirming(false)}
      >
        {save.error && <AssignmentErrorBanner error={save.error} />}
      </ConfirmationSheet>
    </>
  );
}

function describeChange(
  t: TFunction,
  name: string,
  addCount: number,
  removeCount: number,
) {
  const gainText = t('levels.assignment.gain', {count: addCount});
  const lossText = t('levels.assignment.lose', {count: removeCount});
  if (removeCount === 0) {
    return {
      title: t('levels.assignment.confirmAdd', {name, count: addCount}),
      message: gainText,
      actionLabel: t('levels.assignment.add', {count: addCount}),
    };
  }
  if (addCount === 0) {
    return {
      title: t('levels.assignment.confirmRemove', {name, count: removeCount}),
      message: lossText,
      actionLabel: t('levels.assignment.remove', {count: removeCount}),
    };
  }
  return {
    title: t('levels.assignment.confirmChange', {name}),
    message: `${gainText}\n${lossText}`,
    actionLabel: t('levels.assignment.saveChanges', {
      changeCount: addCount + removeCount,
    }),
  };
}

function AssignmentErrorBanner({error}: {error: Error}) {
  const {t} = useTranslation();
  // The app sends valid ids, so INVALID_REQUEST here means a card at its limit of levels.
  const text = hasErrorCode(error, 'UNKNOWN_CARD', 'INVALID_REQUEST')
    ? {
        title: t('levels.assignment.notSaved'),
        message: t(
          error.code === 'UNKNOWN_CARD'
            ? 'levels.assignment.cardDeleted'
            : 'levels.assignment.cardFull',
        ),
      }
    : getErrorText(t, error);
  return <Banner tone="critical" {...text} />;
}
