import type {ReactNode} from 'react';
import type {SecurityEvent} from '../../api/events';
import type {EventScope, EventSortKey} from '../../domain/event';
import {
  convertSelectionToFilter,
  hasSelection,
  includeAcknowledgedAlarms,
  type EventSelection,
} from '../../domain/eventSelection';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import type {DetailRoute} from '../../navigation/areaContext';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {UnavailableState} from '../common';
import {EventFilterBar} from './EventFilterBar';
import {EventList} from './EventList';
import {getOmittedDetail} from './eventPresentation';

type Props = {
  /** Limits the list to one source or card, whatever the selection. */
  scope?: EventScope;
  selection: EventSelection;
  onChangeSelection: (selection: EventSelection) => void;
  highlightedEventId?: string;
  anchor?: EventSortKey;
  /** Replaces the list of single events. */
  alarmGroups?: ReactNode;
  onOpenDetail: (route: DetailRoute) => void;
  onAcknowledge: (event: SecurityEvent) => void;
};

/** The filter bar above the live list. */
export function FilteredEvents({
  scope,
  selection,
  onChangeSelection,
  alarmGroups,
  ...listProps
}: Props) {
  const {timeZone} = useSession();
  const today = useFormatter().getLocalDate(useServerTime());
  const filter = {
    ...convertSelectionToFilter(selection, today, timeZone),
    ...scope,
  };

  if (!useIsPermitted('events.view')) {
    return <UnavailableState reason="notPermitted" />;
  }
  return (
    <>
      <EventFilterBar
        selection={selection}
        onChange={onChangeSelection}
        scope={scope}
      />
      {alarmGroups ?? (
        <EventList
          {...listProps}
          key={JSON.stringify(filter)}
          filter={filter}
          omittedDetail={scope && getOmittedDetail(scope)}
          onClearFilters={
            hasSelection(selection) ? () => onChangeSelection({}) : undefined
          }
          onIncludeAcknowledged={
            selection.isUnacknowledged
              ? () => onChangeSelection(includeAcknowledgedAlarms(selection))
              : undefined
          }
        />
      )}
    </>
  );
}
