import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {isMutableEventType} from '../../generated/alarmMutes';
import {MuteButton} from './MuteButton';

/** Mutes the type and source of `event`. Renders nothing for a type that cannot be muted. */
export function MuteEventButton({event}: {event: SecurityEvent}) {
  const {t} = useTranslation();
  const {sourceId, message: sourceName, type} = event;
  return (
    isMutableEventType(type) && (
      <MuteButton
        label={t('alarms.mute.event')}
        target={{sourceId, sourceName, types: [type]}}
      />
    )
  );
}
