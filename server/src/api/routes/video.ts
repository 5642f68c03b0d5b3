import {extname} from 'node:path';
import {z} from 'zod';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {ProblemError} from '../../common/problem.js';
import {createBufferSource, sendByteRange} from '../../video/byteRange.js';
import {
  playerAssetNameSchema,
  sendPlayerAsset,
  sendPlayerPage,
} from '../../video/playerPage.js';
import {readClip, readLiveFile} from '../../video/recorder.js';
import {
  cameraParamsSchema,
  cameraSchema,
  liveFileParamsSchema,
  liveFileQuerySchema,
  playbackParamsSchema,
  playbackRequestSchema,
  playbackSchema,
} from '../../video/schemas.js';
import {
  authorizePlayback,
  createPlayback,
  listCameras,
} from '../../video/service.js';
import {defineRoute} from '../route.js';

// A web view cannot add a bearer token to media requests, so the /playbacks
// routes are public and authorized by the token in their path.
export const videoRoutes = [
  defineRoute({
    method: 'get',
    path: '/cameras',
    operationId: 'listCameras',
    summary: 'List the cameras',
    access: ['video.view'],
    status: 200,
    result: createPageSchema(cameraSchema),
    handle: ({actor, context}) => createSinglePage(listCameras(actor, context)),
  }),
  defineRoute({
    method: 'post',
    path: '/cameras/{id}/playback',
    operationId: 'createPlayback',
    summary:
      "Create a short-lived URL that plays an event's clip or the live view",
    access: ['video.view'],
    params: cameraParamsSchema,
    body: playbackRequestSchema,
    status: 201,
    result: playbackSchema,
    handle: ({actor, context, params, body}) =>
      createPlayback(actor, context, {cameraId: params.id, ...body}),
  }),
  defineRoute({
    method: 'get',
    path: '/playbacks/{token}/player',
    operationId: 'getPlayerPage',
    summary: 'Get the page that plays a playback',
    access: 'public',
    params: playbackParamsSchema,
    status: 200,
    rawResultContentTypes: ['text/html'],
    async handle({context, params, response}) {
      const {clipStart} = await authorizePlayback(context, params.token);
      sendPlayerPage(
        response,
        clipStart ? 'clip' : 'live',
        context.browserOrigins,
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/playbacks/{token}/clip.mp4',
    operationId: 'getClip',
    summary: "Get a playback's clip, or a byte range of it",
    access: 'public',
    params: playbackParamsSchema,
    status: 200,
    rawResultContentTypes: ['video/mp4'],
    async handle({context, params, request, response}) {
      const {cameraId, clipStart} = await authorizePlayback(
        context,
        params.token,
      );
      if (!clipStart) {
        throw new ProblemError('NOT_FOUND', 'A live playback has no clip');
      }
      await readClip(context, cameraId, clipStart, file =>
        sendByteRange(request, response, 'video/mp4', file),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/playbacks/{token}/live/{fileName}',
    operationId: 'getLiveFile',
    summary: "Get a playlist or segment of a playback's HLS stream",
    access: 'public',
    params: liveFileParamsSchema,
    query: liveFileQuerySchema,
    status: 200,
    rawResultContentTypes: [
      'application/vnd.apple.mpegurl',
      'video/mp4',
      'video/mp2t',
    ],
    async handle({
      context,
      params: {token, fileName},
      query,
      request,
      response,
    }) {
      const {cameraId, clipStart} = await authorizePlayback(context, token);
      if (clipStart) {
        throw new ProblemError(
          'NOT_FOUND',
          'A clip playback has no live stream',
        );
      }
      const file = await readLiveFile(context, cameraId, {fileName, query});
      await sendByteRange(
        request,
        response,
        extname(fileName),
        createBufferSource(file),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/player-assets/{name}',
    operationId: 'getPlayerAsset',
    summary: 'Get a script or style sheet of the player page',
    access: 'public',
    params: z.object({name: playerAssetNameSchema}),
    status: 200,
    rawResultContentTypes: ['text/javascript', 'text/css'],
    handle: ({params, response}) => sendPlayerAsset(response, params.name),
  }),
];
