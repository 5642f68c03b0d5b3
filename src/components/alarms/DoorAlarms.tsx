import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DetailRoute} from '../../navigation/areaContext';
import {useAlarmGroups} from '../../queries/alarmGroups';
import {RowGroup, Section} from '../common';
import {AlarmGroupRow} from './AlarmGroupRow';
import {AlarmSheets, type AlarmSheetRequest} from './AlarmSheets';
import {MutedAlarms} from './MutedAlarms';

/** A door's unacknowledged alarms and its mutes. Takes no room without either. */
export function DoorAlarms({doorId}: {doorId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {groups = []} = useAlarmGroups({sourceId: doorId});
  const [request, setRequest] = useState<AlarmSheetRequest | null>(null);
  const openDetail = useCallback(
    ({name, params}: DetailRoute) =>
      navigation.dispatch(CommonActions.navigate(name, params)),
    [navigation],
  );

  return (
    <>
      {groups.length > 0 && (
        <Section title={t('alarms.unacknowledged')}>
          <RowGroup>
            {groups.map(group => (
              <AlarmGroupRow
                key={group.id}
                group={group}
                isSourceOmitted
                onOpenDetail={openDetail}
                onOpenSheet={setRequest}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <MutedAlarms sourceId={doorId} />
      <AlarmSheets request={request} onClose={() => setRequest(null)} />
    </>
  );
}
