import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {RollCallPerson} from '../../api/rollCalls';
import {useMarkPerson} from '../../queries/rollCallMutations';
import {useToastStore} from '../../stores';
import {getPersonName} from './presentation';
import {useRecentRowChange} from './useRecentRowChange';
import type {useStableRows} from './useStableRows';

/** Sends the marks of a list's rows, and reports each one that is not stored. */
export function useRowMarking(
  rollCallId: string,
  {rows, filterKey, freezeRows}: ReturnType<typeof useStableRows>,
  bannerKey: string,
) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const getRecentChange = useRecentRowChange(rows, filterKey, bannerKey);
  const reportFailure = useCallback(
    (person: RollCallPerson) =>
      showToast(
        t('rollCall.markFailed', {name: getPersonName(t, person)}),
        'critical',
      ),
    [showToast, t],
  );
  const {markPerson, pendingIds} = useMarkPerson(rollCallId, reportFailure);

  const handleMark = useCallback(
    (person: RollCallPerson, isSafe: boolean) => {
      freezeRows();
      const recentChange = getRecentChange(person.id);
      if (recentChange === 'position') {
        showToast(t('rollCall.rowMoved'), 'warning');
      } else if (!recentChange) {
        // A slow response would otherwise move the rows just as it arrives.
        markPerson(person, isSafe).then(freezeRows);
      }
    },
    [freezeRows, getRecentChange, markPerson, showToast, t],
  );
  return {handleMark, pendingIds};
}
