import {useTranslation} from 'react-i18next';
import type {CalendarEntry} from '../../api/calendar';
import {getEntryDates} from '../../domain/calendar';
import {addDaysToDate} from '../../domain/localTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useArea} from '../../navigation/areaContext';
import {useSession} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {ListRow, StatusPill} from '../common';
import {DateBadge} from './DateBadge';
import {APPEARANCE_BY_ENTRY_KIND} from './presentation';
import {useEntryText} from './useEntryText';

/** Within this many days, a weekday and a day number name one date. */
const WEEKDAY_CAPTION_DAY_COUNT = 14;

export function CalendarEntryRow({entry}: {entry: CalendarEntry}) {
  const {t} = useTranslation();
  const {selectedRoute, openDetail} = useArea();
  const {describePeriod, describeTargets} = useEntryText();
  const today = useFormatter().getLocalDate();
  const {from} = getEntryDates(entry, useSession().timeZone);
  const {tone} = APPEARANCE_BY_ENTRY_KIND[entry.kind];
  const isNear =
    from >= today && from <= addDaysToDate(today, WEEKDAY_CAPTION_DAY_COUNT);
  const isFarOff = from.slice(0, 4) !== today.slice(0, 4) && !isNear;

  return (
    <ListRow
      title={entry.name}
      subtitle={joinDetails(
        describePeriod(entry, isFarOff),
        describeTargets(entry),
      )}
      leading={
        <DateBadge
          date={from}
          tone={tone}
          caption={isNear ? 'weekday' : 'month'}
        />
      }
      trailing={
        <StatusPill tone={tone} label={t(`audit.entryKinds.${entry.kind}`)} />
      }
      isHighlighted={
        selectedRoute?.name === 'CalendarEntry' &&
        selectedRoute.params.entryId === entry.id
      }
      onPress={() =>
        openDetail({name: 'CalendarEntry', params: {entryId: entry.id}})
      }
    />
  );
}
