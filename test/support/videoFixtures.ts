import {fireEvent, screen} from '@testing-library/react-native';
import type {Camera} from '../../src/api/video';
import type {PlayerReport} from '../../src/components/video/playerModel';
import {buildPage} from './builders';
import {createFakeServer, type FakeServer} from './fakeServer';

export const PLAYBACK_ROUTE = 'POST /cameras/dock-camera/playback';
export const PLAYBACK_LIFETIME_MS = 5 * 60_000;

export const DOCK_CAMERA: Camera = {
  id: 'dock-camera',
  name: 'Loading dock camera',
  siteId: 'warehouse',
  siteName: 'Warehouse',
  doors: [{id: 'd18', name: 'Loading dock'}],
};

export const OFFLINE_CAMERA_COUNTS = {
  video: {
    cameraCount: 2,
    offlineCameraCount: 1,
    offlineCameraIds: [DOCK_CAMERA.id],
    isRecorderOffline: false,
  },
};

export function createVideoServer(cameras = [DOCK_CAMERA]): FakeServer {
  const server = createFakeServer();
  server.respond('GET /cameras', buildPage(cameras));
  acceptPlayback(server);
  return server;
}

/** The nth request gets the URL /playbacks/n/player. */
export function acceptPlayback(server: FakeServer): void {
  server.respond(PLAYBACK_ROUTE, () => ({
    url: `/playbacks/${server.listRequests(PLAYBACK_ROUTE).length}/player`,
    expiresAt: new Date(Date.now() + PLAYBACK_LIFETIME_MS).toISOString(),
  }));
}

export function queryPicture() {
  return screen.queryByLabelText('Picture from Loading dock camera', {
    includeHiddenElements: true,
  });
}

export function getPlayerUrl(): string | undefined {
  return queryPicture()?.props['aria-valuetext'];
}

export function firePageEvent(
  eventName: 'message' | 'error',
  message?: string,
): void {
  fireEvent(
    screen.getByLabelText('Picture from Loading dock camera'),
    eventName,
    message,
  );
}

export function reportFromPage(
  status: PlayerReport['status'],
  positionSeconds = 0,
): void {
  firePageEvent('message', JSON.stringify({status, positionSeconds}));
}
