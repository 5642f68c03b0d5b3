import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {createRequiredContext} from '../../utils/requiredContext';
import {ConfirmationSheet} from './ConfirmationSheet';

type BlockedNavigation = {resume: () => void};

const [DiscardPromptContext, useSetBlockedNavigation] = createRequiredContext<
  (blockedNavigation: BlockedNavigation | null) => void
>('DiscardPromptContext');

/** Asks before any navigation removes the screen, the back gesture and Android's back button included. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}) {
  const navigation = useNavigation();
  const setBlockedNavigation = useSetBlockedNavigation();
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedNavigation({resume: () => navigation.dispatch(data.action)}),
  );

  // A save that completes while the prompt is open closes it.
  useEffect(
    () => (hasUnsavedChanges ? () => setBlockedNavigation(null) : undefined),
    [hasUnsavedChanges, setBlockedNavigation],
  );

  return null;
}

/** Shows the prompt for a whole stack, because iOS presents no modal from an editor that another screen covers. */
export function DiscardPromptProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const [blockedNavigation, setBlockedNavigation] =
    useState<BlockedNavigation | null>(null);
  const [confirmedNavigation, setConfirmedNavigation] =
    useState<BlockedNavigation | null>(null);

  return (
    <DiscardPromptContext value={setBlockedNavigation}>
      {children}
      <ConfirmationSheet
        isVisible={blockedNavigation !== null}
        icon="warning"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onClose={() => setBlockedNavigation(null)}
        onConfirm={() => {
          setConfirmedNavigation(blockedNavigation);
          setBlockedNavigation(null);
        }}
        onHidden={() => {
          setConfirmedNavigation(null);
          confirmedNavigation?.resume();
        }}
      />
    </DiscardPromptContext>
  );
}
