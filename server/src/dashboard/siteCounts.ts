import type {Actor} from '../authorization/actor.js';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import type {Installation} from '../installation/definition.js';
import type {SiteCounts} from './schemas.js';
import {
  loadSnapshot,
  selectCounts,
  type DashboardContext,
  type Snapshot,
} from './service.js';

export async function getSiteCounts(
  actor: Actor,
  context: DashboardContext,
): Promise<SiteCounts> {
  return selectSiteCounts(
    actor,
    await loadSnapshot(context),
    context.installation,
  );
}

/** Depends only on the permissions and sites of `actor`. */
export function selectSiteCounts(
  actor: Actor,
  snapshot: Snapshot,
  {sites}: Installation,
): SiteCounts {
  return {
    sites: sites
      .filter(({id}) => hasSiteAccess(actor, id))
      .map(({id}) => {
        const {doors, elevators, events, video, intrusion} = selectCounts(
          {...actor, siteIds: [id]},
          snapshot,
        );
        return {
          siteId: id,
          doors,
          elevators,
          events: events && {
            todayCount: events.todayCount,
            unacknowledgedAlarmCount: events.unacknowledgedAlarmCount,
          },
          video,
          intrusion,
        };
      }),
  };
}
