import type {NavigationState} from '@react-navigation/native';
import {createStore} from 'zustand';
import type {PendingAssignments} from '../domain/assignment';
import type {HolidayChoice} from '../domain/calendar';
import type {ImportDraft} from '../domain/cardImport';

/** The unsaved input of each editor, by editor name. */
export type Drafts = {
  /** Reopens the editors. */
  navigationState: NavigationState;
  cardImport: ImportDraft;
  holidays: HolidayChoice;
  /** Typed by `useDraftForm`. */
  [name: `form:${string}`]: unknown;
  /** The idempotency key of an unconfirmed write. */
  [name: `write:${string}`]: string;
  /** By route key. */
  [name: `comment:${string}`]: {subjectId: string; comment: string};
  [name: `assignment:${string}`]: PendingAssignments;
  /** The name of a person to add, by roll call id. */
  [name: `rollCallPerson:${string}`]: string;
};

type DraftsState = {
  /** Input of the editors that are open now. */
  openDrafts: Partial<Drafts>;
  /** Input from the operator's expired sessions that no editor has restored yet. */
  suspendedDrafts: Partial<Drafts>;
  /** Input of the operators whose sessions expired, until each signs in again. */
  draftsByAccountKey: Partial<Record<string, Partial<Drafts>>>;
  setOpenDraft<Name extends keyof Drafts>(
    name: Name,
    draft: Drafts[Name] | undefined,
  ): void;
  discardSuspendedDraft(name: keyof Drafts): void;
  suspendDrafts(accountKey: string): void;
  resumeDrafts(accountKey: string): void;
  /** Call before the open editors remount within a session, so that they restore their input. */
  suspendOpenDrafts(): void;
  discardDrafts(): void;
};

/** Drafts stay in memory because they can hold a PIN. */
export function createDraftsStore() {
  return createStore<DraftsState>()(set => ({
    openDrafts: {},
    suspendedDrafts: {},
    draftsByAccountKey: {},
    setOpenDraft: (name, draft) =>
      set(({openDrafts}) => ({openDrafts: {...openDrafts, [name]: draft}})),
    discardSuspendedDraft: name =>
      set(({suspendedDrafts}) => ({
        suspendedDrafts: {...suspendedDrafts, [name]: undefined},
      })),
    suspendDrafts: accountKey =>
      set(state => ({
        openDrafts: {},
        suspendedDrafts: {},
        draftsByAccountKey: {
          ...state.draftsByAccountKey,
          [accountKey]: selectAllDrafts(state),
        },
      })),
    resumeDrafts: accountKey =>
      set(({draftsByAccountKey}) => ({
        openDrafts: {},
        suspendedDrafts: draftsByAccountKey[accountKey] ?? {},
        draftsByAccountKey: {...draftsByAccountKey, [accountKey]: undefined},
      })),
    suspendOpenDrafts: () =>
      set(state => ({openDrafts: {}, suspendedDrafts: selectAllDrafts(state)})),
    discardDrafts: () => set({openDrafts: {}, suspendedDrafts: {}}),
  }));
}

/** Includes `suspendedDrafts`, because an editor that is still loading has not restored its input. */
function selectAllDrafts({
  suspendedDrafts,
  openDrafts,
}: DraftsState): Partial<Drafts> {
  return {...suspendedDrafts, ...openDrafts};
}

export function selectHasUnsavedInput(state: DraftsState): boolean {
  return Object.entries(selectAllDrafts(state)).some(
    ([name, draft]) => name !== 'navigationState' && draft !== undefined,
  );
}
