import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {Banner} from '../common';

/** Explains the event types whose title does not say what to do. */
function getExplanation(t: TFunction, {type, details = {}}: SecurityEvent) {
  switch (type) {
    case 'DoorOpenedByPasscode':
    case 'UnexpectedRemoteOpen':
    case 'ForcedLockInput':
    case 'EventLogReset':
    case 'ControllerRemoved':
      return t(`events.notes.${type}`, {returnObjects: true});
    case 'RepeatedDenials':
    case 'RepeatedUnknownCards':
      return t(`alarms.notes.${type}`, {returnObjects: true});
    case 'EventsOverwritten':
      return {
        title: t('events.notes.lostRecords', {
          count: details.lostRecordCount ?? 0,
        }),
        message: t('events.notes.lostRecordsCause'),
      };
    case 'UnknownControllerEvent':
      return {
        title: t('events.notes.recordCode', {recordCode: details.recordCode}),
        message: t('events.notes.recordCodeAdvice'),
      };
    case 'LevelEntriesDisabled':
      return {
        title: t('events.notes.affectedLevels', {
          count: details.accessLevelCount ?? 0,
        }),
        message: details.scheduleName
          ? t('events.notes.scheduleRemoved', {
              scheduleName: details.scheduleName,
            })
          : t('events.notes.targetRemoved'),
      };
    default:
      return undefined;
  }
}

export function EventNotes({event}: {event: SecurityEvent}) {
  const {t} = useTranslation();
  const explanation = getExplanation(t, event);
  const {controllerTime, wasGranted, muteReason, afterMute} =
    event.details ?? {};
  return (
    <>
      {wasGranted && (
        <Banner
          tone="critical"
          {...t('alarms.wasGranted', {returnObjects: true})}
        />
      )}
      {muteReason !== undefined && (
        <Banner
          tone="neutral"
          icon="bellOff"
          title={t('alarms.mutedNote')}
          message={muteReason}
        />
      )}
      {afterMute && (
        <Banner
          tone="warning"
          icon="bellOff"
          {...t(`alarms.afterMute.${afterMute}`, {returnObjects: true})}
        />
      )}
      {explanation && <Banner tone="neutral" {...explanation} />}
      {controllerTime && (
        <Banner
          tone="warning"
          icon="clock"
          title={t('events.notes.wrongClock')}
          // The digits may form no valid date, so they are shown as recorded.
          message={t('events.notes.controllerTime', {
            controllerTime: controllerTime.replace('T', ' '),
          })}
        />
      )}
    </>
  );
}
