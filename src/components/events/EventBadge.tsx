import type {SecurityEvent} from '../../api/events';
import {CardPhoto} from '../cards/CardPhoto';
import {IconBadge} from '../common';
import {getEventIcon, getPriorityTone} from './eventPresentation';

type Props = {event: SecurityEvent; size?: number; hasPhoto?: boolean};

/** The cardholder's photo, or the icon of the event's type in the tone of its priority. */
export function EventBadge({event, size, hasPhoto = true}: Props) {
  const {cardId, cardPhotoId, cardholderName} = event;
  if (hasPhoto && cardId !== null && cardholderName !== null) {
    return (
      <CardPhoto
        cardId={cardId}
        photoId={cardPhotoId}
        name={cardholderName}
        size={size}
      />
    );
  }
  return event.acknowledged ? (
    <IconBadge icon="checkDouble" tone="neutral" size={size} />
  ) : (
    <IconBadge
      icon={getEventIcon(event)}
      tone={
        event.type === 'AccessDenied'
          ? 'warning'
          : getPriorityTone(event.priority)
      }
      size={size}
    />
  );
}
