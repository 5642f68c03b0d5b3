import {z} from 'zod';
import {accessLevelMessageSchema} from '../accessLevels/schemas.js';
import type {Permission} from '../auth/permissions.js';
import {cardListMessageSchema, cardMessageSchema} from '../cards/schemas.js';
import {eventMessageSchema} from '../events/schemas.js';

const sessionMessageSchema = z
  .object({kind: z.literal('session')})
  .describe(
    "The operator's permissions changed; GET /session has the new ones.",
  )
  .meta({id: 'SessionMessage'});

/** One element of the array that the Socket.IO event `messageBatch` carries. */
export const socketMessageSchema = z
  .discriminatedUnion('kind', [
    sessionMessageSchema,
    eventMessageSchema,
    cardMessageSchema,
    cardListMessageSchema,
    accessLevelMessageSchema,
  ])
  .meta({id: 'SocketMessage'});

export type SocketMessage = z.infer<typeof socketMessageSchema>;

/** A message for every socket whose operator may view its kind. */
export type BroadcastMessage = Exclude<SocketMessage, {kind: 'session'}>;

export const ACCESS_BY_MESSAGE_KIND: Record<
  BroadcastMessage['kind'],
  Permission | 'signedIn'
> = {
  event: 'events.view',
  card: 'cards.view',
  cardList: 'cards.view',
  accessLevel: 'levels.view',
};
