import {useTranslation} from 'react-i18next';
import type {SiteEvent} from '../../api/events';
import {useIsPermitted} from '../../session/sessionScope';
import {Button} from '../common';
import {EventSummary} from '../events';
import {useGoToDoor} from './useGoToDoor';

/** The event that a clip shows, with the actions that follow from watching it. */
export function ClipEvent({event}: {event: SiteEvent}) {
  const {t} = useTranslation();
  const goToDoor = useGoToDoor();
  const canGoToDoor =
    useIsPermitted('doors.view') && event.sourceType === 'door';
  return (
    <EventSummary
      event={event}
      extraAction={
        canGoToDoor && (
          <Button
            isCompact
            variant="secondary"
            icon="door"
            label={t('video.goToDoor')}
            onPress={() => goToDoor(event.sourceId)}
          />
        )
      }
    />
  );
}
