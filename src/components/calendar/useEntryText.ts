import {useTranslation} from 'react-i18next';
import type {AccessPoint} from '../../api/accessPoints';
import type {NewCalendarEntry} from '../../api/calendar';
import {getAccessPointName} from '../../domain/accessPoint';
import {getEntryDates} from '../../domain/calendar';
import {formatNameList} from '../../i18n/nameList';
import {useFormatter} from '../../i18n/useFormatter';
import {useAccessPoints} from '../../queries/accessPoints';
import {useSites} from '../../queries/sites';
import {useSession} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';

/** Several cabs can serve floors of one name. */
export function getTargetName(point: AccessPoint): string {
  return point.cabName
    ? `${getAccessPointName(point)} (${point.cabName})`
    : point.name;
}

export function useEntryText() {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const {formatShortDate, formatTime, getLocalDate} = useFormatter();
  const sites = useSites().data ?? [];
  const points = useAccessPoints().data ?? [];

  /** Omits the ids that have left the site file. */
  function listPoints(pointIds: string[]): AccessPoint[] {
    const ids = new Set(pointIds);
    return points.filter(({id}) => ids.has(id));
  }

  function describeTargets(entry: NewCalendarEntry, maxNameCount = 2): string {
    if (entry.kind !== 'closed') {
      return formatNameList(
        t,
        listPoints(entry.accessPointIds).map(getTargetName),
        maxNameCount,
      );
    }
    const names = sites
      .filter(({id}) => entry.siteIds.includes(id))
      .map(({name}) => name);
    return names.length > 1 && names.length === sites.length
      ? t('calendar.allSites')
      : formatNameList(t, names, maxNameCount);
  }

  /** The date of a one-day entry is omitted if `hasDate` is false. */
  function describePeriod(entry: NewCalendarEntry, hasDate = true): string {
    const {from, to} = getEntryDates(entry, timeZone);
    const dateText = hasDate && formatShortDate(from);
    if (entry.kind === 'closed') {
      return from === to
        ? joinDetails(dateText, t('calendar.allDay'))
        : t('calendar.period', {
            start: formatShortDate(from),
            end: formatShortDate(to),
          });
    }
    const {startsAt, endsAt} = entry;
    const formatInstant = (instant: string) =>
      `${formatShortDate(getLocalDate(instant))} ${formatTime(instant)}`;
    return from === to
      ? joinDetails(
          dateText,
          t('calendar.period', {
            start: formatTime(startsAt),
            end: formatTime(endsAt),
          }),
        )
      : t('calendar.period', {
          start: formatInstant(startsAt),
          end: formatInstant(endsAt),
        });
  }

  return {listPoints, describeTargets, describePeriod};
}
