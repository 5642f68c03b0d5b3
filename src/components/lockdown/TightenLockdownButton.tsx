import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getWorkingCardCount, type Lockdown} from '../../domain/lockdowns';
import {useLockdownCardCounts, useStartLockdown} from '../../queries/lockdowns';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Button, ConfirmationSheet, ErrorBanner} from '../common';
import {WorkingCardCount} from './WorkingCardCount';

/** Needs `lockdown.id` as its `key`, so that an open confirmation closes when `lockdown` changes. */
export function TightenLockdownButton({lockdown}: {lockdown: Lockdown}) {
  const {t} = useTranslation();
  const {siteId, siteName} = lockdown;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOnline = useIsOnline();
  const {data: cardCounts} = useLockdownCardCounts(isSheetVisible);
  const mutation = useStartLockdown();

  if (!useIsPermitted('lockdown.start')) {
    return null;
  }
  return (
    <>
      {isOnline && mutation.isError && <ErrorBanner error={mutation.error} />}
      <Button
        variant="destructiveSecondary"
        label={t('lockdown.tighten.label')}
        isDisabled={!isOnline}
        isBusy={mutation.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="shieldAlert"
        isDestructive
        title={t('lockdown.tighten.question', {site: siteName})}
        message={t('lockdown.tighten.consequence')}
        confirmLabel={t('lockdown.tighten.label')}
        isConfirmDisabled={!isOnline}
        onConfirm={() => {
          setIsSheetVisible(false);
          mutation.mutate({
            sites: [{id: siteId, name: siteName}],
            cardPolicy: 'respondersOnly',
          });
        }}
      >
        <WorkingCardCount
          count={getWorkingCardCount(cardCounts, siteId, 'respondersOnly')}
        />
      </ConfirmationSheet>
    </>
  );
}
