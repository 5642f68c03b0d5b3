import {hasPermission, type Actor} from '../authorization/actor.js';
import {hasSiteAccess, type SiteScope} from '../authorization/siteAccess.js';
import {
  ACCESS_BY_MESSAGE_KIND,
  getMessageSites,
  type BroadcastMessage,
} from './messages.js';

/** Sockets with equal audiences receive the same batches, each of which is encoded once. */
export type Audience = SiteScope & {
  kinds: string[];
  shouldMergeAcknowledgements: boolean;
};

export function createAudience(
  actor: Actor,
  shouldMergeAcknowledgements: boolean,
): Audience {
  return {
    siteIds: actor.siteIds && [...actor.siteIds].sort(),
    kinds: Object.entries(ACCESS_BY_MESSAGE_KIND)
      .filter(
        ([, access]) => access === 'signedIn' || hasPermission(actor, access),
      )
      .map(([kind]) => kind),
    shouldMergeAcknowledgements,
  };
}

export function canViewMessage(
  audience: Audience,
  message: BroadcastMessage,
): boolean {
  return (
    audience.kinds.includes(message.kind) &&
    hasSiteAccess(audience, getMessageSites(message), 'some')
  );
}
