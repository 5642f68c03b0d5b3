import {useQuery} from '@tanstack/react-query';
import {listSites} from '../api/equipment';
import {useApi} from '../session/sessionScope';

/** The sites of the signed-in operator. */
export function useSites() {
  const api = useApi();
  return useQuery({queryKey: ['sites'], queryFn: () => listSites(api)});
}
