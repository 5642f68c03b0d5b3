import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {isUnacknowledgedAlarm} from '../../domain/event';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {Button} from '../common';

/** Which of its actions the operator may take on `event`. */
export function useEventActions(event: SecurityEvent) {
  return {
    canAcknowledge:
      useIsPermitted('events.acknowledge') && isUnacknowledgedAlarm(event),
    videoCameraId: useIsPermitted('video.view') ? event.cameraId : null,
  };
}

type ButtonProps = {isCompact?: boolean; onPress: () => void};

export function AcknowledgeButton(buttonProps: ButtonProps) {
  const {t} = useTranslation();
  return (
    <EventButton
      label={t('events.acknowledge')}
      icon="check"
      isDisabled={!useIsOnline()}
      {...buttonProps}
    />
  );
}

export function ViewVideoButton(buttonProps: ButtonProps) {
  const {t} = useTranslation();
  return (
    <EventButton
      label={t('events.viewVideo')}
      icon="play"
      variant="secondary"
      isDisabled={!useIsOnline()}
      {...buttonProps}
    />
  );
}

/** In a narrow row it has no icon, so that two fit side by side. */
export function EventButton({
  icon,
  ...buttonProps
}: ComponentProps<typeof Button>) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Button
      {...buttonProps}
      icon={isNarrow && buttonProps.isCompact ? undefined : icon}
    />
  );
}
