import {DevServerExitError, startDevServerProcess} from './devServerProcess';
import {DEFAULT_API_PORT} from './preview/defaultApiPort';
import {startPreviewServer} from './preview/previewServer';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);

async function startServerAndPreview(): Promise<void> {
  const server = await startDevServerProcess(
    {PREVIEW_ORIGIN: `http://localhost:${previewPort}`},
    'inherit',
  );
  server.child.once('exit', exitCode => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => server.child.kill(signal));
  }

  const preview = await startPreviewServer(previewPort, true);
  const apiPort = Number(new URL(server.apiUrl).port);
  console.log(
    `Preview    ${preview.url}/${apiPort === DEFAULT_API_PORT ? '' : `?apiPort=${apiPort}`}`,
  );
  await preview.bundleBuild.then(
    () => console.log('The preview is ready. Press Ctrl-C to stop.'),
    (error: Error) => console.error(error.message),
  );
}

startServerAndPreview().catch((error: Error) => {
  if (!(error instanceof DevServerExitError)) {
    console.error(error.message);
  }
  process.exit(1);
});
