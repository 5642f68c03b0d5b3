import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Lockdown} from '../../domain/lockdowns';
import {useEndLockdown} from '../../queries/lockdowns';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {colors} from '../../theme';
import {AppText, Button, ConfirmationSheet, ErrorBanner} from '../common';
import {UnlockPreview} from './UnlockPreview';

/** Needs `lockdown.id` as its `key`, so that an open confirmation closes when `lockdown` changes. */
export function EndLockdownButton({lockdown}: {lockdown: Lockdown}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOnline = useIsOnline();
  const endMutation = useEndLockdown(lockdown);
  const {reset: resetMutation} = endMutation;
  // After a reconnection, the error of a request from before it is out of date.
  useEffect(() => {
    if (isOnline) {
      resetMutation();
    }
  }, [isOnline, resetMutation]);

  if (!useIsPermitted('lockdown.end')) {
    return (
      <AppText
        variant="secondary"
        color={colors.foregroundSecondary}
        isCentered
      >
        {t('lockdown.end.notPermitted')}
      </AppText>
    );
  }
  return (
    <>
      {endMutation.isError && <ErrorBanner error={endMutation.error} />}
      <Button
        variant="secondary"
        label={t('lockdown.end.label')}
        isDisabled={!isOnline}
        isBusy={endMutation.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="shieldOff"
        title={t('lockdown.end.question', {site: lockdown.siteName})}
        message={t('lockdown.end.consequence')}
        confirmLabel={t('lockdown.end.label')}
        isConfirmDisabled={!isOnline}
        onConfirm={() => {
          setIsSheetVisible(false);
          endMutation.mutate();
        }}
      >
        <UnlockPreview siteId={lockdown.siteId} />
      </ConfirmationSheet>
    </>
  );
}
