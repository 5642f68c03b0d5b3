import type {Pool} from 'pg';
import type {AccessLevelMessage} from '../accessLevels/schemas.js';
import type {Adapters} from '../adapters/types.js';
import type {CardSync} from '../cardSync/cardSync.js';
import type {CardMessage, CardListMessage} from '../cardSync/schemas.js';
import type {Publisher} from '../common/publisher.js';
import type {Installation} from '../installation/definition.js';
import type {Config} from '../runtime/config.js';

export type CardWriteContext = {
  adapters: Adapters;
  config: Config;
  database: Pool;
  installation: Installation;
  cardSync: CardSync;
  realtime: Publisher<CardMessage | CardListMessage | AccessLevelMessage>;
};
