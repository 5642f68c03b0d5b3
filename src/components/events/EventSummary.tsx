import {useState, type ReactNode} from 'react';
import type {SiteEvent} from '../../api/events';
import {RowGroup} from '../common';
import {AcknowledgementSheet} from './AcknowledgementSheet';
import {AcknowledgeButton, useEventActions} from './EventButtons';
import {EventRow} from './EventRow';

type Props = {
  event: SiteEvent;
  /** A compact Button after Acknowledge. */
  extraAction?: ReactNode;
};

/** One event outside a list, with its acknowledgement. */
export function EventSummary({event, extraAction}: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {canAcknowledge} = useEventActions(event);
  return (
    <>
      <RowGroup>
        <EventRow
          event={event}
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
