import type {Pool} from 'pg';
import {LIVE_PLAYLIST_FILE_NAME} from '../adapters/video.js';
import {auditReading} from '../audit/service.js';
import type {SessionTracker} from '../auth/sessionTracker.js';
import {
  hasPermission,
  requirePermission,
  type Actor,
} from '../authorization/actor.js';
import {
  filterBySite,
  hasSiteAccess,
  requireVisibleResource,
} from '../authorization/siteAccess.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import type {DeferredWrites} from '../db/deferredWrites.js';
import {getSiteName, type Installation} from '../installation/definition.js';
import {getClipRange} from './clipRange.js';
import type {PlaybackGrants, PlaybackGrant} from './playbackGrants.js';
import {readClip, readLiveFile, type RecorderContext} from './recorder.js';
import {findCameraEventTime} from './repository.js';
import type {Camera, Playback, PlaybackRequest} from './schemas.js';

type VideoContext = RecorderContext & {
  database: Pool;
  installation: Installation;
  playbackGrants: PlaybackGrants;
  sessions: SessionTracker;
  deferredWrites: DeferredWrites;
};

export function listCameras(
  actor: Actor,
  {installation}: VideoContext,
): Camera[] {
  return filterBySite(actor, installation.cameras).map(
    ({id, name, siteId}) => ({
      id,
      name,
      siteId,
      siteName: getSiteName(installation, siteId),
      doors: filterBySite(actor, installation.doors)
        .filter(door => door.cameraId === id)
        .map(door => ({id: door.id, name: door.name})),
    }),
  );
}

/** Requests the video first, so that the app receives a failure as a problem code rather than from the player. */
export async function createPlayback(
  actor: Actor,
  context: VideoContext,
  {cameraId, eventId}: PlaybackRequest & {cameraId: string},
): Promise<Playback> {
  const camera = requireVisibleResource(
    actor,
    context.installation.cameras.find(({id}) => id === cameraId),
    'camera',
    cameraId,
  );

  let clip: Playback['clip'];
  if (eventId) {
    clip = await prepareClip(actor, context, {cameraId, eventId});
  } else {
    await readLiveFile(context, cameraId, {
      fileName: LIVE_PLAYLIST_FILE_NAME,
      query: {},
    });
  }

  await auditReading(actor, context, {
    action: 'viewVideo',
    targetId: camera.id,
    targetName: camera.name,
    siteIds: camera.siteId,
    after: clip ? {view: 'clip', eventTime: clip.eventTime} : {view: 'live'},
  });
  const {token, expiresAt} = context.playbackGrants.issueToken({
    sessionId: actor.sessionId,
    cameraId,
    siteId: camera.siteId,
    clipStart: clip && new Date(clip.start),
  });
  return {
    url: `/playbacks/${token}/player`,
    expiresAt: expiresAt.toISOString(),
    clip,
  };
}

async function prepareClip(
  actor: Actor,
  context: VideoContext,
  {cameraId, eventId}: {cameraId: string; eventId: string},
): Promise<Playback['clip']> {
  requirePermission(actor, 'events.view');
  const eventTime = await findCameraEventTime(
    context.database,
    cameraId,
    eventId,
    actor,
  );
  if (!eventTime) {
    throw createNotFoundProblem(`event of camera "${cameraId}"`, eventId);
  }

  const {start, end, availableAt} = getClipRange(eventTime);
  const remainingMs = availableAt.getTime() - Date.now();
  if (remainingMs > 0) {
    throw new ProblemError(
      'CLIP_NOT_READY',
      `The clip is being recorded until ${end.toISOString()}`,
      {retryAfterSeconds: Math.ceil(remainingMs / 1000)},
    );
  }
  await readClip(context, cameraId, start);
  return {
    start: start.toISOString(),
    eventTime: eventTime.toISOString(),
    end: end.toISOString(),
  };
}

/** A playback URL also stops working when its operator signs out or loses the permission or the site. */
export async function authorizePlayback(
  context: VideoContext,
  token: string,
): Promise<PlaybackGrant> {
  const grant = context.playbackGrants.findGrant(token);
  const actor =
    grant && (await context.sessions.findLiveActor(grant.sessionId));
  if (
    !grant ||
    !actor ||
    !hasPermission(actor, 'video.view') ||
    !hasSiteAccess(actor, grant.siteId)
  ) {
    throw new ProblemError(
      'PLAYBACK_EXPIRED',
      'The playback token is unknown, expired or revoked',
    );
  }
  return grant;
}
