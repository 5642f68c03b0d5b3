import {createApiClient} from '../api/client';
import {getServerInfo} from '../api/session';
import type {Transport} from '../api/transport';
import {
  getBaseUrl,
  type ServerAddress,
  type ServerProfile,
} from '../domain/serverProfile';
import type {Stores} from '../stores';
import type {SessionEndReason} from '../stores/sessionStore';

/** Tests and changes the saved servers, and ends a session whose server is no longer the saved one. */
export function createServerActions(
  stores: Stores,
  transport: Transport,
  endSession: (endReason: SessionEndReason) => Promise<void>,
) {
  function testConnection(address: ServerAddress, signal: AbortSignal) {
    return getServerInfo(
      createApiClient(transport, {baseUrl: getBaseUrl(address)}),
      signal,
    );
  }

  async function updateServer(server: ServerProfile): Promise<void> {
    const {session, credentials} = stores.session.getState();
    stores.servers.getState().updateServer(server.id, server);
    if (
      session?.serverId === server.id &&
      credentials?.baseUrl !== getBaseUrl(server)
    ) {
      await endSession('serverChanged');
    }
  }

  async function deleteServer(serverId: string): Promise<void> {
    const endOfSession =
      stores.session.getState().session?.serverId === serverId &&
      endSession('signedOut');
    stores.servers.getState().deleteServer(serverId);
    stores.favorites.getState().deleteServerFavorites(serverId);
    stores.selectedSites.getState().deleteServerSelections(serverId);
    await endOfSession;
  }

  async function switchServer(serverId: string): Promise<void> {
    const endOfSession = endSession('signedOut');
    stores.session.setState({signInPrompt: {serverId, endReason: 'signedOut'}});
    await endOfSession;
  }

  return {testConnection, updateServer, deleteServer, switchServer};
}
