import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {RollCall} from '../../api/rollCalls';
import {countMissing} from '../../domain/rollCall';
import {useEndRollCall} from '../../queries/rollCallMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, Button, ConfirmationSheet, ErrorBanner} from '../common';

export function EndRollCallButton({rollCall}: {rollCall: RollCall}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const ending = useEndRollCall(rollCall.id);
  const missingCount = countMissing(rollCall);

  function closeSheet() {
    setIsSheetVisible(false);
    ending.clearError();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('rollCall.end.label')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        icon="users"
        title={t('rollCall.end.question', {site: rollCall.siteName})}
        message={t('rollCall.end.consequence')}
        confirmLabel={
          missingCount > 0
            ? t('rollCall.end.withMissing', {count: missingCount})
            : t('rollCall.end.label')
        }
        isDestructive={missingCount > 0}
        isConfirmDisabled={!isOnline}
        isBusy={ending.isPending}
        onConfirm={() => ending.mutate(missingCount, {onSuccess: closeSheet})}
      >
        {hasErrorCode(ending.error, 'ROLL_CALL_CHANGED') ? (
          <Banner
            tone="critical"
            {...t('rollCall.end.changed', {returnObjects: true})}
          />
        ) : (
          ending.error && <ErrorBanner error={ending.error} />
        )}
      </ConfirmationSheet>
    </>
  );
}
