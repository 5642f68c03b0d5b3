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

const PLAYER_PAGES = {
  clip: {
    title: 'Clip',
    sourceAttribute: 'data-clip-url="clip.mp4"',
    scriptNames: ['player.js'],
  },
  live: {
    title: 'Live view',
    sourceAttribute: 'data-live-url="live/index.m3u8"',
    scriptNames: ['hls.js', 'player.js'],
  },
};

type PlayerPageName = keyof typeof PLAYER_PAGES;

function renderPlayerPage(pageName: PlayerPageName): string {
  const {title, sourceAttribute, scriptNames} = PLAYER_PAGES[pageName];
  const scripts = scriptNames.map(
    name => `<script src="/player-assets/${name}"></script>`,
  );
  // The empty poster replaces the gray play button of Android's web view.
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>
    <link rel="stylesheet" href="/player-assets/player.css" />
  </head>
  <body>
    <video ${sourceAttribute} poster="data:," autoplay muted playsinline disableremoteplayback></video>
    ${scripts.join('')}
  </body>
</html>`;
}

/** `frameOrigins` may embed the page in a frame. A web view needs none. */
export function sendPlayerPage(
  response: Response,
  pageName: PlayerPageName,
  frameOrigins: string[],
): void {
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
    .send(renderPlayerPage(pageName));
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
