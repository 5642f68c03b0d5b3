import {
  createContext,
  useContext,
  useEffect,
  useId,
  type ComponentType,
} from 'react';
import {useAlertsStore} from '../../stores';
import {selectTopSlot} from '../../stores/alertsStore';

/** The content of the slots. It comes through a context because it is built from this directory's components. */
export const NoticesContext = createContext<ComponentType<{
  isModal: boolean;
}> | null>(null);

/**
 * Reserves room in a layout for the alarm banner and the toast, so that they overlap nothing.
 * Of the mounted slots only the topmost has content. `isModal` marks one in a sheet or a WindowOverlay.
 */
export function NoticeSlot({isModal = false}: {isModal?: boolean}) {
  const id = useId();
  const Notices = useContext(NoticesContext);
  const registerSlot = useAlertsStore(state => state.registerSlot);
  const isTopSlot = useAlertsStore(state => selectTopSlot(state)?.id === id);
  useEffect(() => registerSlot({id, isModal}), [registerSlot, id, isModal]);

  return isTopSlot && Notices && <Notices isModal={isModal} />;
}
