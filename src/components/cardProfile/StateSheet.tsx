import {useTranslation} from 'react-i18next';
import {getCardholderName} from '../../domain/card';
import {isAfterPeriod} from '../../generated/validityPeriod';
import {useFormatter} from '../../i18n/useFormatter';
import {useChangeCardState} from '../../queries/cardMutations';
import {useToastStore} from '../../stores';
import {SuspensionReasonField} from '../cards';
import {Banner} from '../common';
import {useCommentDraft} from '../events/useCommentDraft';
import {CardWriteSheet, type CardSheetProps} from './CardWriteSheet';

const ICON_BY_STATE = {
  suspended: 'pause',
  active: 'play',
  lost: 'warning',
} as const;

export function StateSheet({
  state,
  baseCard,
  ...sheetProps
}: CardSheetProps & {state: keyof typeof ICON_BY_STATE}) {
  const {t} = useTranslation();
  const {getLocalMinute} = useFormatter();
  const showToast = useToastStore(toasts => toasts.showToast);
  const write = useChangeCardState(baseCard, state);
  const reason = useCommentDraft(`${state}:${baseCard.id}`, baseCard.id);
  const names = {name: getCardholderName(baseCard), number: baseCard.number};

  function submitChange() {
    write.mutate(reason.comment.trim() || undefined, {
      onSuccess() {
        showToast(t(`cardProfile.stateChanges.${state}.done`));
        reason.clearComment();
        sheetProps.onClose();
      },
    });
  }

  return (
    <CardWriteSheet
      {...sheetProps}
      write={write}
      icon={ICON_BY_STATE[state]}
      isDestructive={state === 'lost'}
      title={t(`cardProfile.stateChanges.${state}.title`, names)}
      message={t(`cardProfile.stateChanges.${state}.message`, names)}
      confirmLabel={t(`cardProfile.stateChanges.${state}.confirm`)}
      onConfirm={submitChange}
    >
      {state === 'suspended' && (
        <SuspensionReasonField
          value={reason.comment}
          onChange={reason.setComment}
        />
      )}
      {baseCard.loan && (
        <Banner
          tone="warning"
          title={t('cardProfile.loan.revokedToo', {
            number: baseCard.loan.number,
          })}
        />
      )}
      {state === 'active' && isAfterPeriod(baseCard, getLocalMinute()) && (
        <Banner tone="warning" title={t('cardProfile.staysExpired')} />
      )}
    </CardWriteSheet>
  );
}
