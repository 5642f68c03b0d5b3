import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet, UnsavedInputWarning} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {ServerList} from '../../components/servers';
import type {ServerProfile} from '../../domain/serverProfile';
import type {DetailScreenProps} from '../../navigation/routes';
import {useSessionManager} from '../../session/sessionManager';
import {useSession} from '../../session/sessionScope';

export function ServersScreen({navigation}: DetailScreenProps<'Servers'>) {
  const {t} = useTranslation();
  const {serverId} = useSession();
  const {switchServer} = useSessionManager();
  const [nextServer, setNextServer] = useState<ServerProfile | null>(null);

  return (
    <DetailScreen title={t('servers.listTitle')}>
      <ScrollContent>
        <ServerList
          onSelect={server =>
            server.id === serverId ? navigation.goBack() : setNextServer(server)
          }
        />
      </ScrollContent>
      <ConfirmationSheet
        isVisible={nextServer !== null}
        icon="server"
        title={t('servers.switch.title', {name: nextServer?.name})}
        message={t('servers.switch.message')}
        confirmLabel={t('servers.switch.action')}
        onConfirm={() => nextServer && switchServer(nextServer.id)}
        onClose={() => setNextServer(null)}
      >
        <UnsavedInputWarning />
      </ConfirmationSheet>
    </DetailScreen>
  );
}
