import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EventScope, EventSortKey} from '../../domain/event';
import type {EventSelection} from '../../domain/eventSelection';
import {getSelectedDays, isAccessPointType} from './investigation';
import {useFormatter} from '../../i18n/useFormatter';
import {useEventSources} from '../../queries/events';
import {useIsPermitted} from '../../session/sessionScope';
import {IconButton} from '../common';

type Props = {
  /** The name of the source or cardholder of `scope`. */
  name: string;
  scope: EventScope;
  selection: EventSelection;
  anchor: EventSortKey | undefined;
};

/** Opens the report form for the history of a door, a floor or a card. */
export function HistoryReportButton({name, scope, selection, anchor}: Props) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {getLocalDate} = useFormatter();
  const canRequestReports = useIsPermitted('reports.request');
  const {sourceId, cardId} = scope;
  const source = useEventSources().data?.find(({id}) => id === sourceId);
  const hasOnlyAlarms =
    selection.isUnacknowledged || selection.types === 'alarms';

  if (!canRequestReports || !(cardId || isAccessPointType(source?.type))) {
    return null;
  }
  return (
    <IconButton
      icon="file"
      label={t('events.investigation.report')}
      onPress={() =>
        navigate('ReportRequest', {
          type: hasOnlyAlarms && !cardId ? 'alarmHistory' : 'doorEvents',
          accessPointId: sourceId,
          cardholder: cardId ? {cardId, name} : undefined,
          eventTypes:
            selection.types === 'alarms' && !cardId
              ? undefined
              : selection.types,
          range: getSelectedDays(
            selection,
            getLocalDate(),
            anchor && getLocalDate(anchor.time),
          ),
        })
      }
    />
  );
}
