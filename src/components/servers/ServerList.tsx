import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServerFormValues, ServerProfile} from '../../domain/serverProfile';
import {useSessionManager} from '../../session/sessionManager';
import {useServersStore, useSessionStore} from '../../stores';
import {joinDetails} from '../../utils/text';
import {createUuid} from '../../utils/uuid';
import {
  BottomSheet,
  Button,
  ButtonStack,
  EmptyState,
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  UnsavedInputWarning,
} from '../common';
import {ServerForm, type ServerDetails} from './ServerForm';

type SheetState =
  | {step: 'edit'; server?: ServerProfile}
  | {step: 'delete'; server: ServerProfile};

/** Lists the saved servers, with sheets that add, edit and delete one. */
export function ServerList({
  onSelect,
}: {
  onSelect: (server: ServerProfile) => void;
}) {
  const {t} = useTranslation();
  const servers = useServersStore(state => state.servers);
  const currentServerId = useSessionStore(state => state.session?.serverId);
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const addAction = {
    label: t('servers.add'),
    icon: 'add',
    onPress: () => setSheet({step: 'edit'}),
  } as const;

  return (
    <>
      {servers.length === 0 ? (
        <EmptyState
          icon="server"
          {...t('servers.empty', {returnObjects: true})}
          action={addAction}
        />
      ) : (
        <>
          <Section title={t('servers.saved')}>
            <RowGroup>
              {servers.map(server => (
                <ListRow
                  key={server.id}
                  leading={
                    <IconBadge
                      icon="server"
                      tone={
                        server.id === currentServerId ? 'secure' : 'primary'
                      }
                    />
                  }
                  title={server.name}
                  subtitle={joinDetails(
                    server.id === currentServerId && t('servers.current'),
                    `${server.host}:${server.port}`,
                    server.version,
                  )}
                  onPress={() => onSelect(server)}
                  action={
                    <IconButton
                      icon="edit"
                      label={t('servers.editNamed', {name: server.name})}
                      onPress={() => setSheet({step: 'edit', server})}
                    />
                  }
                />
              ))}
            </RowGroup>
          </Section>
          <Button variant="secondary" {...addAction} />
        </>
      )}
      <ServerSheet
        sheet={sheet}
        currentServerId={currentServerId}
        onChange={setSheet}
      />
    </>
  );
}

type ServerSheetProps = {
  sheet: SheetState | null;
  currentServerId: string | undefined;
  onChange: (sheet: SheetState | null) => void;
};

function ServerSheet({sheet, currentServerId, onChange}: ServerSheetProps) {
  const {t} = useTranslation();
  const addServer = useServersStore(state => state.addServer);
  const {updateServer, deleteServer} = useSessionManager();
  const server = sheet?.server;
  const closeSheet = () => onChange(null);
  // A press on the backdrop closes the sheet, which must not lose a new server's address.
  const [newServerDraft, setNewServerDraft] = useState<ServerFormValues>();

  function saveServer(details: ServerDetails) {
    closeSheet();
    if (server) {
      updateServer({...server, ...details});
    } else {
      setNewServerDraft(undefined);
      addServer({
        ...details,
        id: createUuid(),
        lastUsedAt: null,
        rememberedUsername: null,
      });
    }
  }

  // Both steps use one BottomSheet, because iOS cannot present a second modal while the first closes.
  if (sheet?.step === 'delete') {
    return (
      <BottomSheet
        isVisible
        onClose={closeSheet}
        icon="trash"
        tone="critical"
        title={t('servers.delete.title', {name: sheet.server.name})}
        message={t('servers.delete.message')}
        footer={
          <ButtonStack>
            <Button
              variant="destructive"
              label={t('servers.delete.action')}
              onPress={() => {
                closeSheet();
                deleteServer(sheet.server.id);
              }}
            />
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={closeSheet}
            />
          </ButtonStack>
        }
      >
        {sheet.server.id === currentServerId && <UnsavedInputWarning />}
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible={sheet !== null}
      onClose={closeSheet}
      title={t(server ? 'servers.edit' : 'servers.add')}
    >
      <ServerForm
        server={server}
        isSignedIn={server !== undefined && server.id === currentServerId}
        draft={server ? undefined : newServerDraft}
        onChangeDraft={server ? undefined : setNewServerDraft}
        onSave={saveServer}
      />
      {server && (
        <Button
          variant="destructiveSecondary"
          label={t('servers.delete.action')}
          onPress={() => onChange({step: 'delete', server})}
        />
      )}
    </BottomSheet>
  );
}
