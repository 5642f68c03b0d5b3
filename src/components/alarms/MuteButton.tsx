import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import type {MuteTarget} from '../../domain/alarmMutes';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Button} from '../common';
import {MuteSheet} from './MuteSheet';

/** A button with its own sheet, for operators who may mute. */
export function MuteButton({
  label,
  target,
}: {
  label: string;
  target: MuteTarget;
}) {
  const routeKey = useRoute().key;
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  if (!useIsPermitted('events.acknowledge')) {
    return null;
  }
  return (
    <>
      <Button
        label={label}
        icon="bellOff"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <MuteSheet
        draftKey={`mute:${routeKey}`}
        target={isOpen ? target : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
