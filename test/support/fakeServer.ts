import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {SocketHandlers, Transport} from '../../src/api/transport';
import type {Schemas, SocketMessage} from '../../src/api/types';

export type FakeRequest = {
  /** Method and path, such as "GET /doors". */
  route: string;
  baseUrl: string | undefined;
  authorization: unknown;
  idempotencyKey: unknown;
  params: Record<string, unknown>;
  body: unknown;
  signal: InternalAxiosRequestConfig['signal'];
};

type Responder = (request: FakeRequest) => unknown;

/** Throw it from a responder to refuse the request. */
export class FakeProblem {
  constructor(
    readonly code: Schemas['ProblemCode'],
    readonly extensions: Partial<Schemas['Problem']> = {},
  ) {}
}

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory transport. The dashboard counts, the roll calls and the calendar start empty, and any other route without a responder returns NOT_FOUND. */
export function createFakeServer() {
  const responders = new Map<string, Responder>([
    ['GET /dashboard-counts', () => ({})],
    ['GET /roll-calls', () => ({items: [], nextCursor: null})],
    ['GET /alarm-groups', () => ({items: [], nextCursor: null})],
    ['GET /alarm-mutes', () => ({items: [], nextCursor: null})],
    ['GET /floor-plans', () => ({items: [], nextCursor: null})],
    ['GET /report-schedules', () => ({items: [], nextCursor: null})],
    ['GET /alert-rules', () => ({items: [], nextCursor: null})],
    ['GET /calendar-entries', () => ({items: [], nextCursor: null})],
  ]);
  const requests: FakeRequest[] = [];
  const lostResponseRoutes = new Set<string>();
  const socketAttemptTimes: number[] = [];
  let socket: SocketHandlers | undefined;
  let isReachable = true;

  async function handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const isJson =
      String(config.headers['Content-Type']).includes('json') &&
      typeof config.data === 'string';
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      baseUrl: config.baseURL,
      authorization: config.headers.Authorization,
      idempotencyKey: config.headers['Idempotency-Key'],
      params: config.params ?? {},
      body: isJson ? JSON.parse(config.data) : config.data,
      signal: config.signal,
    };
    requests.push(request);
    if (lostResponseRoutes.delete(request.route)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }

    const response = {status: 200, statusText: '', headers: {}, config};
    try {
      const responder = responders.get(request.route);
      if (!responder) {
        throw new FakeProblem('NOT_FOUND');
      }
      return {...response, data: await responder(request)};
    } catch (error) {
      if (!(error instanceof FakeProblem)) {
        throw error;
      }
      const data = {status: 400, code: error.code, ...error.extensions};
      throw new AxiosError(
        'Refused',
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        {...response, status: 400, data},
      );
    }
  }

  const transport: Transport = {
    httpAdapter: handleRequest,
    openSocket(_baseUrl, _token, handlers) {
      socketAttemptTimes.push(Date.now());
      socket = handlers;
      Promise.resolve().then(() => {
        if (socket === handlers) {
          return isReachable ? handlers.onOpen() : handlers.onClose(false);
        }
      });
      return () => {
        socket = undefined;
      };
    },
  };

  return {
    transport,
    socketAttemptTimes,
    /** `response` is a body, or a function of the request that returns one. */
    respond(route: string, response: Responder | object | string) {
      responders.set(
        route,
        typeof response === 'function'
          ? (response as Responder)
          : () => response,
      );
    },
    refuse(
      route: string,
      code: Schemas['ProblemCode'],
      extensions?: Partial<Schemas['Problem']>,
    ) {
      responders.set(route, () =>
        Promise.reject(new FakeProblem(code, extensions)),
      );
    },
    /** The next request of `route` gets no response. Later ones reach its responder. */
    loseNextResponse(route: string) {
      lostResponseRoutes.add(route);
    },
    requests,
    listRequests: (route: string) =>
      requests.filter(request => request.route === route),
    emitMessages: (...messages: SocketMessage[]) =>
      socket?.onMessages(messages),
    refuseSocketSession: () => socket?.onClose(true),
    /** An unreachable server drops the socket and fails every request. */
    setIsReachable(value: boolean) {
      isReachable = value;
      if (!value) {
        socket?.onClose(false);
      }
    },
  };
}

export function getLastBody(server: FakeServer, route: string) {
  return server.listRequests(route).at(-1)?.body;
}

export function listIdempotencyKeys(server: FakeServer, route: string) {
  return server.listRequests(route).map(request => request.idempotencyKey);
}
