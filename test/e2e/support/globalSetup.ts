import {startPreviewServer} from '../../../dev/preview/previewServer';

export default async function startSharedPreview() {
  const preview = await startPreviewServer(0, false);
  await preview.bundleBuild;
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
