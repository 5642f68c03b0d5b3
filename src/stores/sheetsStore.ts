import {createStore} from 'zustand';

type SheetsState = {
  openSheetCount: number;
  /** Returns the function that unregisters the sheet. */
  registerOpenSheet(): () => void;
};

export function createSheetsStore() {
  return createStore<SheetsState>()(set => ({
    openSheetCount: 0,
    registerOpenSheet() {
      set(({openSheetCount}) => ({openSheetCount: openSheetCount + 1}));
      return () =>
        set(({openSheetCount}) => ({openSheetCount: openSheetCount - 1}));
    },
  }));
}
