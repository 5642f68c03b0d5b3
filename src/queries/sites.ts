import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {listSites} from '../api/equipment';
import {INSTALLATION_QUERY_OPTIONS} from '../session/offlineCache';
import {useApi, useSession} from '../session/sessionScope';
import {useStores} from '../stores';
import {INSTALLATION_QUERY_KEY} from './accessPoints';

/** The sites of the signed-in operator. */
export function useSites() {
  const api = useApi();
  return useQuery({
    ...INSTALLATION_QUERY_OPTIONS,
    queryKey: [...INSTALLATION_QUERY_KEY, 'sites'],
    queryFn: () => listSites(api),
  });
}

/** The site that narrows Home and each list with a SiteChip. `site` is undefined for all sites, and when the stored site is no longer among several in `sites`. */
export function useSelectedSite() {
  const {serverId, operatorId} = useSession();
  const sites = useSites().data ?? [];
  const store = useStores().selectedSites;
  const storedSiteId = useStore(
    store,
    ({selections}) =>
      selections.find(
        selection =>
          selection.serverId === serverId &&
          selection.operatorId === operatorId,
      )?.siteId,
  );
  return {
    sites,
    site:
      sites.length > 1 ? sites.find(({id}) => id === storedSiteId) : undefined,
    selectSite: (siteId: string | null) =>
      store.getState().selectSite({serverId, operatorId, siteId}),
  };
}
