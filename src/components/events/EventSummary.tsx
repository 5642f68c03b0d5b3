import {useState, type ReactNode} from 'react';
import type {SecurityEvent} from '../../api/events';
import {useFormatter} from '../../i18n/useFormatter';
import {RowGroup} from '../common';
import {AcknowledgementSheet} from './AcknowledgementSheet';
import {AcknowledgeButton, useEventActions} from './EventButtons';
import {describeOtherDayTime} from './eventPresentation';
import {EventRow} from './EventRow';

type Props = {
  event: SecurityEvent;
  onPress: () => void;
  /** A compact EventButton after Acknowledge. */
  extraAction?: ReactNode;
};

/** One event outside a list, with its acknowledgement. */
export function EventSummary({event, onPress, extraAction}: Props) {
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {canAcknowledge} = useEventActions(event);
  return (
    <>
      <RowGroup>
        <EventRow
          event={event}
          timeText={describeOtherDayTime(
            formatter,
            event.time,
            formatter.getLocalDate(),
          )}
          onPress={onPress}
          actions={
            (canAcknowledge || extraAction) && (
              <>
                {canAcknowledge && (
                  <AcknowledgeButton
                    isCompact
                    onPress={() => setIsSheetOpen(true)}
                  />
                )}
                {extraAction}
              </>
            )
          }
        />
      </RowGroup>
      <AcknowledgementSheet
        event={isSheetOpen ? event : null}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
