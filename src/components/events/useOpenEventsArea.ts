import type {EventSelection} from '../../domain/eventSelection';
import {useOpenArea} from '../../navigation/useOpenArea';

/** Returns a function that shows the list of the Events area with `selection` in its filter bar. */
export function useOpenEventsArea(): (selection: EventSelection) => void {
  const openArea = useOpenArea();
  return selection => openArea('Events', {selection});
}
