import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from './ConfirmationSheet';

/** Asks before any navigation removes the screen, the back gesture and Android's back button included. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [confirmedAction, setConfirmedAction] =
    useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      icon="warning"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setConfirmedAction(blockedAction);
        setBlockedAction(null);
      }}
      onHidden={() => confirmedAction && navigation.dispatch(confirmedAction)}
    />
  );
}
