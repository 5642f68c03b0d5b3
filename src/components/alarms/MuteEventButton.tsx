import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {isMutableEventType} from '../../generated/alarmMutes';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Button} from '../common';
import {MuteSheet} from './MuteSheet';

/** Mutes the type and source of `event`. Renders nothing for a type that cannot be muted, or without the permission. */
export function MuteEventButton({event}: {event: SecurityEvent}) {
  const {t} = useTranslation();
  const routeKey = useRoute().key;
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const {sourceId, message: sourceName, type} = event;
  if (!useIsPermitted('events.acknowledge') || !isMutableEventType(type)) {
    return null;
  }
  return (
    <>
      <Button
        label={t('alarms.mute.event')}
        icon="bellOff"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <MuteSheet
        draftKey={`mute:${routeKey}`}
        target={isOpen ? {sourceId, sourceName, types: [type]} : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
