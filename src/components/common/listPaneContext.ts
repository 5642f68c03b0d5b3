import {createContext} from 'react';

/** Lets the GroupedList in a tablet's list pane report whether it has rows. Null elsewhere. */
export const ListPaneContext = createContext<
  ((hasRows: boolean) => void) | null
>(null);
