import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useArea} from '../../navigation/areaContext';
import {useSessionManager} from '../../session/sessionManager';
import {useServerName, useSession} from '../../session/sessionScope';
import {useServersStore} from '../../stores';
import {
  Button,
  ConfirmationSheet,
  IconBadge,
  ListRow,
  RowGroup,
  UnsavedInputWarning,
} from '../common';

export function AccountSettings() {
  const {t} = useTranslation();
  const {displayName} = useSession();
  const serverName = useServerName();
  const serverCount = useServersStore(state => state.servers.length);
  const {openDetail} = useArea();
  const isNarrow = useIsNarrowWindow();
  const {endSession} = useSessionManager();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="user" />}
          title={displayName}
          subtitle={serverName}
          action={
            !isNarrow && (
              <Button
                variant="secondary"
                isCompact
                label={t('settings.signOut.action')}
                onPress={() => setIsConfirmingSignOut(true)}
              />
            )
          }
        />
        <ListRow
          leading={<IconBadge icon="key" tone="neutral" />}
          title={t('account.title')}
          subtitle={t('account.summary')}
          hasChevron
          onPress={() => openDetail({name: 'Account', params: undefined})}
        />
        <ListRow
          leading={<IconBadge icon="server" tone="neutral" />}
          title={t('servers.listTitle')}
          subtitle={t('settings.serverCount', {count: serverCount})}
          hasChevron
          onPress={() => openDetail({name: 'Servers', params: undefined})}
        />
        {isNarrow && (
          <ListRow
            leading={<IconBadge icon="exit" tone="neutral" />}
            title={t('settings.signOut.action')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        )}
      </RowGroup>
      <ConfirmationSheet
        isVisible={isConfirmingSignOut}
        icon="exit"
        title={t('settings.signOut.title', {name: serverName})}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => endSession('signedOut')}
        onClose={() => setIsConfirmingSignOut(false)}
      >
        <UnsavedInputWarning />
      </ConfirmationSheet>
    </>
  );
}
