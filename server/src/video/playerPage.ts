import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import type {Response} from 'express';
import {z} from 'zod';

const PLAYER_DIRECTORY = new URL('../../player/', import.meta.url);

export const playerAssetNameSchema = z.enum([
  'player.js',
  'player.css',
  'hls.js',
]);

type PlayerAssetName = z.infer<typeof playerAssetNameSchema>;

/** `frameOrigins` may embed the page in a frame. A web view needs none. */
export async function sendPlayerPage(
  response: Response,
  pageName: 'clip' | 'live',
  frameOrigins: string[],
): Promise<void> {
  const page = await readFile(new URL(`${pageName}.html`, PLAYER_DIRECTORY));
  const policy = [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "connect-src 'self'",
    // hls.js feeds the video element through a blob URL.
    "media-src 'self' blob:",
    'img-src data:',
    `frame-ancestors ${frameOrigins.join(' ') || "'none'"}`,
  ];
  // frame-ancestors replaces this header, which cannot name an origin.
  response.removeHeader('X-Frame-Options');
  response
    .set('Content-Security-Policy', policy.join('; '))
    .type('html')
    .send(page);
}

export function sendPlayerAsset(
  response: Response,
  assetName: PlayerAssetName,
): void {
  const path =
    assetName === 'hls.js'
      ? createRequire(import.meta.url).resolve('hls.js/dist/hls.light.min.js')
      : fileURLToPath(new URL(assetName, PLAYER_DIRECTORY));
  // `dotfiles` applies to the whole path, and the server may be installed under a hidden directory.
  response.set('Cache-Control', 'no-cache').sendFile(path, {dotfiles: 'allow'});
}
