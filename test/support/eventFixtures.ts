import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Schemas} from '../../src/api/types';
import {createFakeEventLog, type FakeEventLog} from './fakeEventLog';
import {
  createFakeServer,
  type FakeRequest,
  type FakeServer,
} from './fakeServer';
import {renderSignedInApp} from './renderApp';
import {advanceTime, openArea} from './steps';

export const ROW_HEIGHT = 62;

type Options = {
  /** Runs before the app starts. */
  seedEvents?: (eventLog: FakeEventLog, server: FakeServer) => void;
  session?: Partial<Schemas['Session']>;
};

export async function renderAppWithEvents({seedEvents, session}: Options = {}) {
  const server = createFakeServer();
  const eventLog = createFakeEventLog(server);
  seedEvents?.(eventLog, server);
  const app = await renderSignedInApp({server, session});
  // Each older page of the offline cache needs one render.
  for (let pageIndex = 0; pageIndex < 6; pageIndex++) {
    await advanceTime(10);
  }
  return {...app, eventLog};
}

export async function openEvents(options?: Options) {
  const app = await renderAppWithEvents(options);
  await openArea('Events');
  return app;
}

/** Runs `change` on the server's side, and waits until the app has handled its messages. */
export async function changeServer(change: () => unknown): Promise<void> {
  await act(async () => {
    change();
  });
  await advanceTime();
}

/** Runs `change` while the socket is down, and waits for the reconnection and its catch-up. */
export async function changeServerWhileOffline(
  server: FakeServer,
  change: () => unknown,
): Promise<void> {
  await changeServer(() => server.setIsReachable(false));
  change();
  server.setIsReachable(true);
  await advanceTime(1000);
  await advanceTime();
}

/** Responds to `route` with the server's state at the time of the request, but only when the returned function is called. */
export function delayResponses(
  server: FakeServer,
  route: string,
  getResponse: (request: FakeRequest) => unknown,
): () => Promise<void> {
  const resolvers: (() => void)[] = [];
  server.respond(route, (request: FakeRequest) => {
    const response = getResponse(request);
    return new Promise(resolve => resolvers.push(() => resolve(response)));
  });
  return () => {
    server.respond(route, getResponse);
    return changeServer(() => resolvers.forEach(resolve => resolve()));
  };
}

/** The texts that match `pattern`, from the top of the list down. The tree's order differs, since rows are recycled. */
export function listRowTexts(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern)
    .map(element => {
      let cell = element.parent;
      while (cell && cell.props.index === undefined) {
        cell = cell.parent;
      }
      return {index: cell?.props.index ?? 0, text: element.children.join('')};
    })
    .sort((first, second) => first.index - second.index)
    .map(row => row.text);
}

export async function scrollEventList(offset: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('event-list'), {
    nativeEvent: {
      contentOffset: {x: 0, y: offset},
      layoutMeasurement: {width: 390, height: 844},
      contentSize: {width: 390, height: offset + 844},
    },
  });
  await advanceTime();
}

export const SOURCE_NAME = /^(Door \d+|Front lobby|Loading dock)/;
