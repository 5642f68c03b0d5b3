import type {CardSync} from '../cardSync/cardSync.js';
import type {BaseContext} from '../context.js';
import type {EventPipeline} from '../events/pipeline.js';

/** What exists when the equipment supervisor starts. */
export type EquipmentContext = BaseContext & {
  events: EventPipeline;
  cardSync: CardSync;
};
