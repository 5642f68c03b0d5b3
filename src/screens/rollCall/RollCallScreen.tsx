import {useTranslation} from 'react-i18next';
import {QueryPlaceholder, UnavailableState} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {
  EndRollCallButton,
  ExportButton,
  RosterList,
} from '../../components/rollCall';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {DetailScreenProps} from '../../navigation/routes';
import {useRoster} from '../../queries/rollCalls';
import {useIsPermitted} from '../../session/sessionScope';

export function RollCallScreen({route}: DetailScreenProps<'RollCall'>) {
  const {t} = useTranslation();
  const query = useRoster(route.params.rollCallId);
  const isPermitted = useIsPermitted('rollCall.run');
  const roster = query.data;
  const isRunning = roster?.rollCall.endedAt === null;
  useKeepAwake(isRunning);

  if (!roster || !isPermitted) {
    return (
      <DetailScreen title={t('rollCall.title')}>
        <ScrollContent>
          {isPermitted ? (
            <QueryPlaceholder
              query={{error: query.failureReason, refetch: query.refetch}}
            />
          ) : (
            <UnavailableState reason="notPermitted" />
          )}
        </ScrollContent>
      </DetailScreen>
    );
  }
  const {rollCall} = roster;
  return (
    <DetailScreen
      title={t(isRunning ? 'rollCall.title' : 'rollCall.recordTitle')}
      actions={<ExportButton rollCall={rollCall} />}
      footer={isRunning && <EndRollCallButton rollCall={rollCall} />}
    >
      <RosterList
        key={rollCall.id}
        roster={roster}
        isSyncFailing={query.failureCount > 0}
        onRefresh={query.refetch}
      />
    </DetailScreen>
  );
}
