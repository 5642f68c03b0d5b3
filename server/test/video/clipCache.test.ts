import {describe, expect, it, vi} from 'vitest';
import type {VideoAdapter} from '../../src/adapters/video.js';
import {createClipCache} from '../../src/video/clipCache.js';

const CLIP = Buffer.alloc(100);

function createFixture(maxByteCount?: number) {
  const fetchClip = vi.fn<VideoAdapter['fetchClip']>().mockResolvedValue(CLIP);
  const recorder = {fetchClip, fetchLiveFile: async () => null};
  const cache = createClipCache(maxByteCount);
  const getClip = (cameraId: string) =>
    cache.getClip({recorder, cameraId, start: new Date(0)});
  return {fetchClip, getClip};
}

describe('clip cache', () => {
  it('downloads a clip once for concurrent and later requests', async () => {
    const {fetchClip, getClip} = createFixture();

    await Promise.all([getClip('a'), getClip('a')]);
    await getClip('a');

    expect(fetchClip.mock.calls).toEqual([['a', new Date(0), 30]]);
  });

  it('evicts the least recently used clip when maxByteCount is reached', async () => {
    const {fetchClip, getClip} = createFixture(2 * CLIP.length);

    for (const cameraId of ['a', 'b', 'a', 'c', 'a', 'b']) {
      await getClip(cameraId);
    }

    expect(fetchClip.mock.calls.map(([cameraId]) => cameraId)).toEqual([
      'a',
      'b',
      'c',
      'b',
    ]);
  });

  it('answers concurrent requests for more clips than it can hold', async () => {
    const {getClip} = createFixture(CLIP.length);

    const clips = await Promise.all(['a', 'b', 'c'].map(getClip));

    expect(clips).toEqual([CLIP, CLIP, CLIP]);
  });

  it('asks the recorder again after a failure', async () => {
    const {fetchClip, getClip} = createFixture();
    fetchClip.mockRejectedValueOnce(new Error('offline'));
    await expect(getClip('a')).rejects.toThrow('offline');

    const clip = await getClip('a');

    expect(clip).toBe(CLIP);
  });

  it('treats an empty file as no recording', async () => {
    const {fetchClip, getClip} = createFixture();
    fetchClip.mockResolvedValue(Buffer.alloc(0));

    const clip = await getClip('a');

    expect(clip).toBeUndefined();
  });
});
