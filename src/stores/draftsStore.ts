import type {NavigationState} from '@react-navigation/native';
import {createStore} from 'zustand';
import type {PendingAssignments} from '../domain/assignment';
import type {CardDraft} from '../domain/cardForm';
import type {LevelDraft} from '../domain/levelForm';
import type {ReportFormValues} from '../domain/reportForm';

/** The unsaved input of each editor, by editor name. */
export type Drafts = {
  /** Reopens the editors. */
  navigationState: NavigationState;
  /** By route key. */
  [name: `report:${string}`]: ReportFormValues;
  /** By card id, because each area can have a card open. */
  [name: `card:${string}`]: CardDraft;
  [name: `level:${string}`]: LevelDraft;
  [name: `assignment:${string}`]: PendingAssignments;
};

type DraftsState = {
  /** Identifies the server and operator that the drafts belong to. */
  accountKey: string | null;
  /** Input of the editors that are open now. */
  openDrafts: Partial<Drafts>;
  /** Input of the editors that were open when the previous session expired. */
  suspendedDrafts: Partial<Drafts>;
  setOpenDraft<Name extends keyof Drafts>(
    name: Name,
    draft: Drafts[Name] | undefined,
  ): void;
  discardSuspendedDraft(name: keyof Drafts): void;
  suspendOpenDrafts(accountKey: string): void;
  discardDraftsOfOtherAccounts(accountKey: string | null): void;
};

/** Drafts stay in memory because they can hold a PIN. */
export function createDraftsStore() {
  return createStore<DraftsState>()((set, get) => ({
    accountKey: null,
    openDrafts: {},
    suspendedDrafts: {},
    setOpenDraft: (name, draft) =>
      set(({openDrafts}) => ({openDrafts: {...openDrafts, [name]: draft}})),
    discardSuspendedDraft: name =>
      set(({suspendedDrafts}) => ({
        suspendedDrafts: {...suspendedDrafts, [name]: undefined},
      })),
    suspendOpenDrafts: accountKey =>
      set(({openDrafts}) => ({
        accountKey,
        suspendedDrafts: openDrafts,
        openDrafts: {},
      })),
    discardDraftsOfOtherAccounts(accountKey) {
      if (accountKey !== get().accountKey) {
        set({accountKey, openDrafts: {}, suspendedDrafts: {}});
      }
    },
  }));
}
