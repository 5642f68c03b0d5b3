import {readFileSync} from 'node:fs';

/** A fragmented MP4 file that generateClip.ts draws. */
export const SAMPLE_CLIP_URL = new URL('sampleClip.mp4', import.meta.url);
export const SEGMENT_DURATION_SECONDS = 3;

type SampleClip = {
  file: Buffer;
  /** The parts of `file` as HLS serves them. */
  initializationSegment: Buffer;
  mediaSegments: Buffer[];
};

export function readSampleClip(): SampleClip {
  const file = readFileSync(SAMPLE_CLIP_URL);
  const fragmentOffsets = findBoxOffsets(file, 'moof');
  return {
    file,
    initializationSegment: file.subarray(0, findBoxOffsets(file, 'sidx')[0]),
    mediaSegments: fragmentOffsets.map((offset, index) =>
      file.subarray(offset, fragmentOffsets[index + 1]),
    ),
  };
}

/** An MP4 box starts with its 32-bit size and its four-letter type. */
function findBoxOffsets(file: Buffer, boxType: string): number[] {
  const offsets: number[] = [];
  for (
    let offset = 0;
    offset < file.length;
    offset += file.readUInt32BE(offset)
  ) {
    if (file.toString('latin1', offset + 4, offset + 8) === boxType) {
      offsets.push(offset);
    }
  }
  return offsets;
}
