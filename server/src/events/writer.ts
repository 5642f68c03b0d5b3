import {
  decideAccess,
  type DenialReason,
  type SiteState,
} from '../access/decideAccess.js';
import {convertToLocalTime} from '../common/localTime.js';
import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {resolveSchedules} from '../schedules/catalog.js';
import type {Closure} from '../schedules/closures.js';
import {createBlockedCardAlarms, type Swipe} from './blockedCardAlarms.js';
import type {Borrower} from './borrowerRepository.js';
import {findLateBorrowers} from './borrowers.js';
import type {EquipmentEvent} from './equipmentEvent.js';
import {PRIORITY_BY_EVENT_TYPE} from './eventTypes.js';
import {mapCabFloorIds} from './floorSwipes.js';
import {applyMutes} from './muting.js';
import {createRepeatedDenialAlarms} from './repeatedDenialAlarms.js';
import {listEventSources, type EventSource} from './sources.js';
import {
  findPresentedCards,
  insertEvents,
  type NewEventRow,
  type PresentedCard,
  type WrittenEvent,
} from './writeRepository.js';

export type NewEvent = EquipmentEvent & {
  /** The display name of the operator whose action caused the event. */
  operatorName?: string;
  /** Describes `sourceId` when the installation no longer does. */
  removedSource?: Omit<EventSource, 'id'>;
};

export type ClosureSource = {listClosures: () => readonly Closure[]};

/** Runs in the transaction that stores `events`, under the event writer lock. Its failure rolls them back. Muted events are left out. */
export type WrittenEventsHandler = (
  transaction: Queryable,
  events: WrittenEvent[],
) => Promise<void>;

const CARD_NUMBER_PATTERN = /^\d{1,20}$/;

function hasValidNumber({cardNumber = ''}: {cardNumber?: string}): boolean {
  return CARD_NUMBER_PATTERN.test(cardNumber);
}

/** Returns a function that stores events, and the card alarms that they cause, with the `sourceName` and `cardholderName` that are current when it runs. Its `transaction` must hold the event writer lock. */
export function createEventWriter(
  installation: Installation,
  calendar: ClosureSource,
  onEventsWritten?: WrittenEventsHandler,
) {
  const sourcesById = new Map(
    listEventSources(installation).map(source => [source.id, source]),
  );
  const cabFloorIds = mapCabFloorIds(installation);

  /** A controller that serves several sites has a row at each, so that the guards of each receive its alarms. */
  function createRows(
    event: NewEvent,
    currentCard?: PresentedCard,
    borrower?: Borrower,
  ): NewEventRow[] {
    const card = borrower ? undefined : currentCard;
    const holder = borrower ?? card;
    // An event from equipment that `installation` lacks gets its `sourceId` as `sourceName`.
    const source = event.removedSource ?? sourcesById.get(event.sourceId);
    const {denialReason, closureName} = refineDenial(
      event,
      card,
      installation,
      {
        siteId: source?.siteIds?.[0] ?? '',
        closures: calendar.listClosures(),
        isRespondersOnly: event.denialReason === 'lockdown',
      },
    );
    return (source?.siteIds ?? [null]).map(siteId => ({
      siteId,
      time: event.time,
      type: event.type,
      priority: PRIORITY_BY_EVENT_TYPE[event.type],
      sourceType: source?.type ?? 'panel',
      sourceId: event.sourceId,
      sourceName: source?.name ?? event.sourceId,
      cameraId: source?.cameraId,
      cardId: holder?.id,
      cardNumber: card?.number ?? event.cardNumber,
      cardholderName: holder?.cardholderName,
      denialReason,
      operatorName: event.operatorName,
      details: closureName ? {...event.details, closureName} : event.details,
    }));
  }

  return async function writeEvents(
    transaction: Queryable,
    events: NewEvent[],
  ): Promise<void> {
    const cardsByNumber = await findCardsByNumber(transaction, events);
    const borrowers = await findLateBorrowers(
      transaction,
      events.filter(hasValidNumber),
      cardNumber => cardsByNumber.has(cardNumber),
    );
    const rows: NewEventRow[] = [];
    const swipes: Swipe[] = [];
    for (const event of events) {
      const card = cardsByNumber.get(event.cardNumber ?? '');
      const borrower = borrowers.get(event);
      for (const row of createRows(event, card, borrower)) {
        rows.push(row);
        if (row.type === 'AccessGranted' || row.type === 'AccessDenied') {
          swipes.push({
            row,
            readerSourceIds: cabFloorIds.get(row.sourceId) ?? [row.sourceId],
            cardState: borrower ? undefined : card?.state,
          });
        }
      }
    }
    const cardAlarms = [
      ...(await createBlockedCardAlarms(
        transaction,
        swipes.filter(({row}) => hasValidNumber(row)),
      )),
      ...(await createRepeatedDenialAlarms(transaction, swipes)),
    ];
    const writtenEvents = await insertEvents(
      transaction,
      await applyMutes(transaction, [...rows, ...cardAlarms]),
    );
    await onEventsWritten?.(
      transaction,
      writtenEvents.filter(
        ({type, priority}) => priority === PRIORITY_BY_EVENT_TYPE[type],
      ),
    );
  };
}

async function findCardsByNumber(
  database: Queryable,
  events: NewEvent[],
): Promise<Map<string, PresentedCard>> {
  const cardNumbers = new Set(
    events.filter(hasValidNumber).map(event => event.cardNumber ?? ''),
  );
  if (cardNumbers.size === 0) {
    return new Map();
  }
  const deniedSourceIds = events
    .filter(event => event.type === 'AccessDenied')
    .map(event => event.sourceId);
  const cards = await findPresentedCards(
    database,
    [...cardNumbers],
    deniedSourceIds,
  );
  return new Map(cards.map(card => [card.presentedNumber, card]));
}

/**
 * A controller holds only the active cards that open one of its doors, so it reports every other
 * card as unknown, and a closed day as outside the schedule. Its own reason stands when the card
 * record would grant access. The supervisor reports that reason as `lockdown` during a restriction.
 */
function refineDenial(
  event: NewEvent,
  card: PresentedCard | undefined,
  installation: Installation,
  siteState: SiteState,
): {denialReason?: DenialReason; closureName?: string} {
  const denialReason =
    event.denialReason === 'lockdown' ? 'outsideSchedule' : event.denialReason;
  if (!card || event.type !== 'AccessDenied' || denialReason === 'wrongPin') {
    return {denialReason};
  }
  // A controller that checked the schedule held the card, whatever its state has become since.
  const state = denialReason === 'outsideSchedule' ? 'active' : card.state;
  const decision = decideAccess(
    {...card, state},
    resolveSchedules(installation, card.grants),
    installation.doors.find(({id}) => id === event.sourceId) ?? {
      id: event.sourceId,
    },
    convertToLocalTime(event.time, installation.timeZone),
    siteState,
  );
  return decision.isGranted ? {denialReason} : decision;
}
