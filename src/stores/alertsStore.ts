import {createStore} from 'zustand';
import type {SecurityEvent} from '../api/events';
import {getSeverity} from '../domain/event';

/** A mounted NoticeSlot, which can show the alarm banner and the toast. */
export type NoticeSlotEntry = {id: string; isModal: boolean};

export type AlertsState = {
  /** The alarms that the banner announces, newest first. */
  alarms: SecurityEvent[];
  /** In the order of their registration. */
  slots: NoticeSlotEntry[];
  /** `alarms` are in the order of their arrival. */
  addAlarms(alarms: SecurityEvent[]): void;
  removeAlarms(eventIds: string[]): void;
  clearAlarms(): void;
  /** Returns the function that unregisters `slot`. */
  registerSlot(slot: NoticeSlotEntry): () => void;
};

export function createAlertsStore() {
  return createStore<AlertsState>()((set, get) => ({
    alarms: [],
    slots: [],
    addAlarms(newAlarms) {
      if (newAlarms.length > 0) {
        set({alarms: [...newAlarms].reverse().concat(get().alarms)});
      }
    },
    removeAlarms(eventIds) {
      const removedIds = new Set(eventIds);
      const {alarms} = get();
      if (alarms.some(({id}) => removedIds.has(id))) {
        set({alarms: alarms.filter(({id}) => !removedIds.has(id))});
      }
    },
    clearAlarms: () => set({alarms: []}),
    registerSlot(slot) {
      set({slots: [...get().slots, slot]});
      return () => set({slots: get().slots.filter(other => other !== slot)});
    },
  }));
}

/** The newest modal covers everything else. */
export function selectTopSlot({
  slots,
}: AlertsState): NoticeSlotEntry | undefined {
  return slots.filter(slot => slot.isModal).at(-1) ?? slots.at(-1);
}

/** The newest alarm of the highest severity. */
export function selectTopAlarm({
  alarms,
}: AlertsState): SecurityEvent | undefined {
  return alarms.reduce<SecurityEvent | undefined>(
    (top, alarm) =>
      top && getSeverity(top) >= getSeverity(alarm) ? top : alarm,
    undefined,
  );
}
