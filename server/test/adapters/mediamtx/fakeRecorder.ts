import {createServer} from 'node:http';
import express from 'express';
import {onTestFinished} from 'vitest';
import {createMediaMtxAdapter} from '../../../src/adapters/mediamtx/adapter.js';
import {closeHttpServer, listenOnPort} from '../../../src/http/listener.js';

export const CREDENTIALS = {username: 'lintel', password: 'recorder-secret'};
export const FILE = Buffer.from('video bytes');

/** Starts an HTTP server that requires Basic authentication and ignores Range, as MediaMTX does, and an adapter for it. */
export async function startFakeRecorder(
  respond: (response: express.Response) => void = response =>
    response.end(FILE),
) {
  const requests: {path: string; query: unknown}[] = [];
  const server = createServer(
    express().use((request, response) => {
      requests.push({path: request.path, query: {...request.query}});
      const expectedAuthorization = `Basic ${btoa(`${CREDENTIALS.username}:${CREDENTIALS.password}`)}`;
      if (request.get('Authorization') === expectedAuthorization) {
        respond(response);
      } else {
        response.sendStatus(401);
      }
    }),
  );
  const url = `http://127.0.0.1:${await listenOnPort(server, '127.0.0.1', 0)}`;
  const stop = async () =>
    server.listening ? closeHttpServer(server) : undefined;
  onTestFinished(stop);

  const adapter = createMediaMtxAdapter({
    settings: {playbackUrl: url, hlsUrl: `${url}/hls`},
    cameras: [{id: 'dock-camera', path: 'warehouse/dock'}],
    credentials: CREDENTIALS,
  });
  return {url, adapter, requests, stop};
}
