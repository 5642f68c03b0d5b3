import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import type {VideoAdapter} from '../../src/adapters/video.js';
import type {ByteSource} from '../../src/video/byteRange.js';
import {createClipCache} from '../../src/video/clipCache.js';

/** Longer than one read of a cached file. */
const CLIP = Buffer.alloc(300_000, 'clip bytes ');

const readWholeFile = async (file: ByteSource | undefined) =>
  file && buffer(Readable.from(file.readRange(0, file.byteCount - 1)));

function createFixture(maxByteCount?: number) {
  const fetchClip = vi.fn<VideoAdapter['fetchClip']>(async () =>
    Readable.from([CLIP]),
  );
  const recorder = {
    fetchClip,
    fetchLiveFile: async () => null,
    isCameraRecording: async () => true,
  };
  const cache = createClipCache(maxByteCount);
  onTestFinished(cache.clear);
  const useClip = (cameraId: string, readFile: typeof readWholeFile) =>
    cache.useClip({recorder, cameraId, start: new Date(0)}, readFile);
  const getClip = (cameraId: string) => useClip(cameraId, readWholeFile);
  return {fetchClip, useClip, getClip};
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

    expect(clips.map(clip => clip?.equals(CLIP))).toEqual([true, true, true]);
  });

  it('keeps a clip readable that is evicted while it is in use', async () => {
    const {useClip, getClip} = createFixture(CLIP.length);

    const clip = await useClip('a', async file => {
      await getClip('b');
      return readWholeFile(file);
    });

    expect(clip?.equals(CLIP)).toBe(true);
  });

  it('closes the file of an evicted clip that has no reader', async () => {
    const {useClip, getClip} = createFixture(CLIP.length);
    const readFile = vi.fn(readWholeFile);
    await useClip('a', readFile);

    await getClip('b');

    await expect(readWholeFile(readFile.mock.lastCall?.[0])).rejects.toThrow(
      'file closed',
    );
  });

  it('downloads two clips at a time', async () => {
    const {fetchClip, getClip} = createFixture();
    fetchClip.mockReturnValue(new Promise(() => {}));

    ['a', 'b', 'c'].forEach(cameraId => void getClip(cameraId));
    await setImmediate();

    expect(fetchClip).toHaveBeenCalledTimes(2);
  });

  it('asks the recorder again after a failure', async () => {
    const {fetchClip, getClip} = createFixture();
    fetchClip.mockRejectedValueOnce(new Error('offline'));
    await expect(getClip('a')).rejects.toThrow('offline');

    const clip = await getClip('a');

    expect(clip?.equals(CLIP)).toBe(true);
  });

  it('treats an empty file as no recording', async () => {
    const {fetchClip, getClip} = createFixture();
    fetchClip.mockResolvedValue(Readable.from([]));

    const clip = await getClip('a');

    expect(clip).toBeUndefined();
  });
});
