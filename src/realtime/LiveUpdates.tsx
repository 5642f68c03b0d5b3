import {useLiveCards} from './useLiveCards';
import {useLiveDashboard} from './useLiveDashboard';
import {useLiveSession} from './useLiveSession';

/** Keeps the query cache current for the whole session, whichever screen is open. */
export function LiveUpdates() {
  useLiveSession();
  useLiveDashboard();
  useLiveCards();
  return null;
}
