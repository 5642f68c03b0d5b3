import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {CardBatch} from '../../api/cardBatches';
import {
  useApplyCardBatch,
  useCardBatchPreview,
} from '../../queries/cardBatches';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {SuspensionReasonField} from '../cards';
import {Banner, ConfirmationSheet, ErrorBanner} from '../common';
import {BatchEffect} from './BatchEffect';
import {ExpiryChangeFields, LevelChangeFields} from './ChangeFields';

type Change = CardBatch['change'];
export type BatchType = Change['type'];

type Props = {
  type: BatchType;
  selection: CardBatch['selection'];
  onHidden: (isApplied: boolean) => void;
};

const ICON_BY_TYPE = {
  setExpiry: 'calendar',
  changeLevels: 'key',
  suspend: 'pause',
  activate: 'play',
} as const;

/** States the effect that the server computed, and applies exactly that. */
export function BatchSheet({type, selection, onHidden}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const [isVisible, setIsVisible] = useState(true);
  const [change, setChange] = useState<Change | undefined>(
    type === 'suspend' || type === 'activate' ? {type} : undefined,
  );
  const [reason, setReason] = useState('');
  const write = useApplyCardBatch();
  // Once a batch may have been applied, a new preview would describe the cards after it.
  const sentBatch =
    write.isUnconfirmed || write.isSuccess ? write.variables : undefined;
  const preview = useCardBatchPreview(change && {selection, change}, {
    isEnabled: !sentBatch,
  });
  const effect = preview.data;

  function submitBatch() {
    const batch =
      sentBatch ??
      (change && {
        selection,
        change:
          change.type === 'suspend'
            ? {...change, reason: reason.trim() || undefined}
            : change,
        expectedDigest: effect?.digest,
      });
    if (batch) {
      write.mutate(batch, {
        onSuccess({changedCount}) {
          showToast(t('cardSelection.done', {count: changedCount}));
          setIsVisible(false);
        },
      });
    }
  }

  const isOutdated = hasErrorCode(write.error, 'REVISION_CONFLICT');
  const isReady =
    Boolean(effect?.changedCount) && !preview.isFetching && !preview.isError;
  const changeUnlessSent = (nextChange: Change | undefined) =>
    !sentBatch && setChange(nextChange);

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon={ICON_BY_TYPE[type]}
      isDestructive={type === 'suspend'}
      title={t(`cardSelection.changes.${type}.title`)}
      confirmLabel={
        effect?.changedCount
          ? t(`cardSelection.changes.${type}.confirm`, {
              count: effect.changedCount,
            })
          : t('cardSelection.apply')
      }
      isConfirmDisabled={!isOnline || !(sentBatch || isReady)}
      isBusy={write.isPending}
      onConfirm={submitBatch}
      onClose={() => !write.isPending && setIsVisible(false)}
      onHidden={() => onHidden(write.isSuccess)}
    >
      {type === 'setExpiry' && (
        <ExpiryChangeFields
          change={change?.type === type ? change : undefined}
          onChange={changeUnlessSent}
        />
      )}
      {type === 'changeLevels' && (
        <LevelChangeFields
          change={change?.type === type ? change : undefined}
          onChange={changeUnlessSent}
        />
      )}
      {type === 'suspend' && (
        <SuspensionReasonField
          value={reason}
          onChange={text => !sentBatch && setReason(text)}
        />
      )}
      {change && <BatchEffect type={type} preview={preview} />}
      {isOutdated && (
        <Banner
          tone="warning"
          {...t('cardSelection.outdated', {returnObjects: true})}
        />
      )}
      {write.error && !isOutdated && <ErrorBanner error={write.error} />}
    </ConfirmationSheet>
  );
}
