import {z} from 'zod';
import {equipmentIdSchema, numericIdSchema} from '../common/schemas.js';

export const cameraSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    siteId: z.string(),
    siteName: z.string(),
    doors: z
      .array(z.object({id: z.string(), name: z.string()}))
      .describe('Doors that the camera covers'),
  })
  .meta({id: 'Camera'});

export const cameraParamsSchema = z.object({id: equipmentIdSchema});

export const playbackRequestSchema = z
  .object({
    eventId: numericIdSchema
      .optional()
      .describe('Plays the clip around this event. Omit it for the live view'),
  })
  .meta({id: 'PlaybackRequest'});

export const playbackSchema = z
  .object({
    url: z
      .string()
      .describe(
        'The player page, relative to the address of this server. It needs no bearer token',
      ),
    expiresAt: z.iso.datetime(),
    clip: z
      .object({
        start: z.iso.datetime(),
        eventTime: z.iso.datetime(),
        end: z.iso.datetime(),
      })
      .optional()
      .describe('Absent for the live view'),
  })
  .meta({id: 'Playback'});

export const playbackParamsSchema = z.object({token: z.string().max(100)});

export const liveFileParamsSchema = playbackParamsSchema.extend({
  // No slash and no leading dot, so a name cannot leave the camera's stream.
  fileName: z.string().regex(/^[\w-]{1,100}\.(m3u8|mp4|ts)$/),
});

export const liveFileQuerySchema = z.object({}).catchall(z.string().max(100));

export type Camera = z.infer<typeof cameraSchema>;
export type Playback = z.infer<typeof playbackSchema>;
export type PlaybackRequest = z.infer<typeof playbackRequestSchema>;
