import {useQuery} from '@tanstack/react-query';
import {listAccessLevels} from '../api/accessLevels';
import {useApi} from '../session/sessionScope';
import {PERSISTED_QUERY_OPTIONS} from './persistence';

export function useAccessLevels() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['accessLevels'],
    queryFn: () => listAccessLevels(api),
  });
}
