import {z} from 'zod';

const MAX_THUMBNAIL_COUNT = 50;

export const photoPreconditionSchema = z.object({
  expectedPhotoId: z
    .union([z.uuid().toLowerCase(), z.literal('none')])
    .optional()
    .describe(
      'The photoId that the client last read. Another stored one gives REVISION_CONFLICT.',
    ),
});

export const photoQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']).default('full'),
});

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
export type PhotoPrecondition = z.infer<typeof photoPreconditionSchema>;
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];
