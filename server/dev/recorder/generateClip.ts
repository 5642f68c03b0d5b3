// Draws sampleClip.mp4. Run it after changing drawing/, with ffmpeg on PATH:
//   npx tsx dev/recorder/generateClip.ts
import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {CLIP_DURATION_SECONDS} from '../../src/video/clipRange.js';
import {SAMPLE_CLIP_URL, SEGMENT_DURATION_SECONDS} from './sampleClip.js';
import {drawScene} from './drawing/scene.js';

const FRAMES_PER_SECOND = 10;

const frames: Buffer[] = [];
while (frames.length < CLIP_DURATION_SECONDS * FRAMES_PER_SECOND) {
  const svg = drawScene(frames.length / FRAMES_PER_SECOND);
  frames.push(await sharp(Buffer.from(svg)).png().toBuffer());
}

execFileSync(
  'ffmpeg',
  [
    ['-y', '-loglevel', 'error'],
    ['-f', 'image2pipe', '-framerate', `${FRAMES_PER_SECOND}`, '-i', '-'],
    // The barrel distortion, dark corners and grain of a wide-angle camera.
    [
      '-vf',
      'lenscorrection=k1=0.1:i=bilinear,crop=640:360,vignette=PI/5,noise=c0s=3',
    ],
    ['-c:v', 'libx264', '-preset', 'veryslow', '-crf', '27'],
    ['-pix_fmt', 'yuv420p', '-bf', '0', '-sc_threshold', '0'],
    // One fragment per key frame, so that each fragment is also a live segment.
    ['-g', `${SEGMENT_DURATION_SECONDS * FRAMES_PER_SECOND}`],
    [
      '-movflags',
      'frag_keyframe+empty_moov+default_base_moof+global_sidx+skip_trailer',
    ],
    [fileURLToPath(SAMPLE_CLIP_URL)],
  ].flat(),
  {input: Buffer.concat(frames)},
);
