import type {DenialReason} from '../access/decideAccess.js';
import type {EventType} from './eventTypes.js';
import type {EventDetails} from './schemas.js';

export type EquipmentEvent = {
  type: EventType;
  time: Date;
  /** The id of a door, floor, controller, partition or site. */
  sourceId: string;
  cardNumber?: string;
  denialReason?: DenialReason;
  details?: EventDetails;
};

/** The position of the last event read from a controller's log. */
export type EventCheckpoint = {controllerId: string; eventIndex: number};
