import {useIsPermitted} from '../../session/sessionScope';

/** True for an operator who manages cards and does not watch the building, such as HR. */
export function useHasCardSections(): boolean {
  const canViewEvents = useIsPermitted('events.view');
  return useIsPermitted('cards.view') && !canViewEvents;
}
