import type {KeyValueStorage} from '../services/storage';

const INDEX_KEY = 'imageIds';

/**
 * Stores images for offline use, each under a key of its own, because the query cache is
 * rewritten whole every few seconds. Operations run in order, so an erasure follows a pending write.
 */
export function createImageStorage(storage: KeyValueStorage) {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function readIndex(): Promise<string[]> {
    return (await storage.getItem(INDEX_KEY))?.split(',') ?? [];
  }

  function writeIndex(imageIds: string[]): Promise<void> {
    return imageIds.length > 0
      ? storage.setItem(INDEX_KEY, imageIds.join(','))
      : storage.removeItem(INDEX_KEY);
  }

  const getImageKey = (imageId: string) => `image.${imageId}`;
  /** Exists only while the image does, so that `hasImage` reads no image. */
  const getMarkerKey = (imageId: string) => `hasImage.${imageId}`;

  return {
    hasImage: (imageId: string) =>
      enqueueOperation(
        async () => (await storage.getItem(getMarkerKey(imageId))) !== null,
      ),

    readImage: (imageId: string) =>
      enqueueOperation(() => storage.getItem(getImageKey(imageId))),

    writeImage: (imageId: string, uri: string) =>
      enqueueOperation(async () => {
        // The index comes first, so that an interruption leaves no image that `retainImages` cannot find.
        await writeIndex([...new Set([...(await readIndex()), imageId])]);
        await storage.setItem(getImageKey(imageId), uri);
        await storage.setItem(getMarkerKey(imageId), 'true');
      }),

    /** Deletes every image that is not in `imageIds`. */
    retainImages: (imageIds: string[]) =>
      enqueueOperation(async () => {
        const storedIds = await readIndex();
        for (const imageId of storedIds.filter(id => !imageIds.includes(id))) {
          await storage.removeItem(getMarkerKey(imageId));
          await storage.removeItem(getImageKey(imageId));
        }
        await writeIndex(storedIds.filter(id => imageIds.includes(id)));
      }),
  };
}
