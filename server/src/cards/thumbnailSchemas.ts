import {z} from 'zod';

const MAX_THUMBNAIL_COUNT = 50;

export const thumbnailQuerySchema = z.object({
  cardId: z
    .preprocess(
      value => [value].flat(),
      z.array(z.uuid()).min(1).max(MAX_THUMBNAIL_COUNT),
    )
    .describe('Repeat the parameter for each card'),
});

export const thumbnailSchema = z
  .object({cardId: z.uuid(), jpegBase64: z.string()})
  .meta({id: 'CardThumbnail'});

export type Thumbnail = z.infer<typeof thumbnailSchema>;
