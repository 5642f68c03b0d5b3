import {readFile} from 'node:fs/promises';
import type {IncomingMessage, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {loadConfig, runServer} from 'metro';

const ASSETS_DIRECTORY = path.join(__dirname, '../../src/assets');
const STATIC_URL_PATTERN = /^\/static\/(logo\.svg|fonts\/[\w-]+\.ttf)$/;

type PreviewServer = {
  url: string;
  bundleBuild: Promise<void>;
  stop: () => void;
};

/** Serves the browser preview through Metro, and starts building its bundle. */
export async function startPreviewServer(
  port: number,
  isWatching: boolean,
): Promise<PreviewServer> {
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port,
  });
  const {httpServer} = await runServer(config, {
    host: '127.0.0.1',
    watch: isWatching,
    unstable_extraMiddleware: [serveStaticFile],
  });
  const boundPort = (httpServer.address() as AddressInfo).port;
  return {
    url: `http://localhost:${boundPort}`,
    bundleBuild: buildBundle(
      `http://127.0.0.1:${boundPort}/dev/index.bundle?platform=web&dev=true`,
    ),
    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

async function buildBundle(bundleUrl: string): Promise<void> {
  const response = await fetch(bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The preview bundle failed to build: ${JSON.parse(body).message}`,
    );
  }
}

function serveStaticFile(
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
): void {
  const [pathname = ''] = (request.url ?? '').split('?');
  const assetPath = STATIC_URL_PATTERN.exec(pathname)?.[1];
  if (pathname !== '/' && !assetPath) {
    next();
    return;
  }
  const filePath = assetPath
    ? path.join(ASSETS_DIRECTORY, assetPath)
    : path.join(__dirname, 'index.html');
  const contentType =
    {'.html': 'text/html', '.svg': 'image/svg+xml'}[path.extname(filePath)] ??
    'font/ttf';
  readFile(filePath).then(
    content =>
      response.writeHead(200, {'Content-Type': contentType}).end(content),
    next,
  );
}
