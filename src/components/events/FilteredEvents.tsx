import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import type {EventScope, EventSortKey} from '../../domain/event';
import {
  convertSelectionToFilter,
  hasSelection,
  includeAcknowledgedAlarms,
  type EventSelection,
} from '../../domain/eventSelection';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import type {DetailRoute} from '../../navigation/areaContext';
import {useSelectedSite} from '../../queries/sites';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {SearchField, UnavailableState} from '../common';
import {FixedContent} from '../layout';
import {EventFilterBar} from './EventFilterBar';
import {EventList} from './EventList';
import {getOmittedDetail} from './eventPresentation';

type Props = {
  /** Limits the list to one source or card, whatever the selection. */
  scope?: EventScope;
  /** For a history, which the selected site must not narrow. */
  ignoresSelectedSite?: boolean;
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
  ignoresSelectedSite,
  selection,
  onChangeSelection,
  alarmGroups,
  ...listProps
}: Props) {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const {site} = useSelectedSite();
  const {search = ''} = selection;
  const settledSearch = useDebouncedValue(search.trim());
  // No site hides an alarm, and one source has its own site.
  const hasSiteFilter =
    !ignoresSelectedSite &&
    !selection.isUnacknowledged &&
    !selection.source?.id;
  const today = useFormatter().getLocalDate(useServerTime());
  const filter = {
    ...convertSelectionToFilter(selection, today, timeZone),
    siteId: hasSiteFilter ? site?.id : undefined,
    search: (search.trim() && settledSearch) || undefined,
    ...scope,
  };

  if (!useIsPermitted('events.view')) {
    return <UnavailableState reason="notPermitted" />;
  }
  return (
    <>
      {!scope?.cardId && (
        <FixedContent>
          <SearchField
            label={t('swipes.search')}
            value={search}
            onChangeText={text =>
              onChangeSelection({
                ...selection,
                search: text,
                isUnacknowledged: false,
              })
            }
          />
        </FixedContent>
      )}
      <EventFilterBar
        selection={selection}
        hasSiteFilter={hasSiteFilter}
        onChange={next =>
          onChangeSelection(
            next.isUnacknowledged ? {...next, search: undefined} : next,
          )
        }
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
