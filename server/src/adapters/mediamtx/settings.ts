import {z} from 'zod';
import {createEndpointUrlSchema} from '../endpoint.js';

const httpUrlSchema = createEndpointUrlSchema(/^https?$/);

export const mediaMtxSettingsSchema = z.strictObject({
  /** The playback server, on port 9996 by default. */
  playbackUrl: httpUrlSchema,
  /** The HLS server, on port 8888 by default. */
  hlsUrl: httpUrlSchema,
});

export const mediaMtxCameraSchema = z.strictObject({
  path: z
    .string()
    .regex(
      /^\w[\w.~-]*(\/\w[\w.~-]*)*$/,
      'Expected a MediaMTX path name such as "lobby" or "office/lobby"',
    ),
});

export type MediaMtxSettings = z.infer<typeof mediaMtxSettingsSchema>;
export type MediaMtxCamera = z.infer<typeof mediaMtxCameraSchema> & {
  id: string;
};
