import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Door} from '../../domain/doors';
import type {Floor} from '../../domain/elevators';
import {formatFloorName} from '../../generated/floorName';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {useFormatter} from '../../i18n/useFormatter';
import {useSchedules} from '../../queries/accessPoints';
import {joinDetails} from '../../utils/text';
import {IconBadge, ListRow, RowGroup, Section} from '../common';
import {describeCurrentEntry, describeNextChange} from './planText';

/** An offline copy from release 1.0 has no `plan`. */
function hasPlan({plan, unlockScheduleId}: Partial<Door | Floor>): boolean {
  return Boolean(unlockScheduleId ?? plan?.nextChange);
}

function usePlanText(type: 'door' | 'floor', target: Door | Floor) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatSchedule = useFormatSchedule();
  const schedule = useSchedules().data?.find(
    ({id}) => id === target.unlockScheduleId,
  );
  const {plan, isLockedDown, isOverridden} = target;
  const {nextChange} = plan;
  // An offline copy can outlive its next change.
  const isOutdated =
    useServerTime() >= (nextChange ? Date.parse(nextChange.time) : Infinity);

  return {
    hours: schedule && formatSchedule(schedule),
    openSchedule:
      schedule &&
      (() => navigation.navigate('Schedules', {scheduleId: schedule.id})),
    currentEntry: isOutdated ? undefined : describeCurrentEntry(t, plan),
    nextChange: isOutdated
      ? undefined
      : describeNextChange(t, formatter, type, plan),
    causes:
      joinDetails(nextChange?.cause.name, nextChange?.closure?.name) ||
      undefined,
    note:
      isLockedDown || isOverridden
        ? t(isLockedDown ? 'plan.lockedDown' : 'plan.overridden')
        : undefined,
  };
}

export function DoorHours({door}: {door: Door}) {
  return hasPlan(door) && <DoorHoursRows door={door} />;
}

function DoorHoursRows({door}: {door: Door}) {
  const {t} = useTranslation();
  const text = usePlanText('door', door);
  return (
    <Section title={t('plan.title')}>
      <RowGroup>
        {text.nextChange !== undefined && (
          <ListRow
            title={text.nextChange}
            subtitle={text.causes}
            note={text.note}
            leading={<IconBadge icon="schedule" />}
          />
        )}
        {door.unlockScheduleName !== null && (
          <ListRow
            title={door.unlockScheduleName}
            subtitle={text.hours}
            leading={<IconBadge icon="clock" tone="neutral" />}
            hasChevron={text.openSchedule !== undefined}
            onPress={text.openSchedule}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** Lists the floors that a schedule or a calendar entry concerns. */
export function FloorHours({floors}: {floors: Floor[]}) {
  const {t} = useTranslation();
  const plannedFloors = floors.filter(hasPlan);
  return (
    plannedFloors.length > 0 && (
      <Section title={t('plan.title')}>
        <RowGroup>
          {plannedFloors.map(floor => (
            <FloorHoursRow key={floor.id} floor={floor} />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

function FloorHoursRow({floor}: {floor: Floor}) {
  const text = usePlanText('floor', floor);
  const lines = [
    text.currentEntry,
    text.nextChange && joinDetails(text.nextChange, text.causes),
    text.hours,
  ];
  return (
    <ListRow
      title={formatFloorName(floor)}
      subtitle={lines.filter(Boolean).join('\n')}
      note={text.note}
      leading={<IconBadge icon="clock" tone="neutral" />}
      hasChevron={text.openSchedule !== undefined}
      onPress={text.openSchedule}
    />
  );
}
