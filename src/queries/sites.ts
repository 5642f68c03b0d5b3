import {useQuery} from '@tanstack/react-query';
import {listSites} from '../api/equipment';
import {INSTALLATION_QUERY_OPTIONS} from '../session/offlineCache';
import {useApi} from '../session/sessionScope';
import {INSTALLATION_QUERY_KEY} from './accessPoints';

/** The sites of the signed-in operator. */
export function useSites({isEnabled = true} = {}) {
  const api = useApi();
  return useQuery({
    ...INSTALLATION_QUERY_OPTIONS,
    queryKey: [...INSTALLATION_QUERY_KEY, 'sites'],
    queryFn: () => listSites(api),
    enabled: isEnabled,
  });
}
