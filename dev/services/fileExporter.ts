import type {FileExporter, RemoteFile} from '../../src/services/fileExporter';

async function downloadInBrowser({url, headers, name}: RemoteFile) {
  const response = await fetch(url, {headers});
  if (!response.ok) {
    throw new Error(`Download of ${name} responded ${response.status}`);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

/** A desktop browser has no share sheet, so sharing also downloads. */
export const fileExporter: FileExporter = {
  saveFile: downloadInBrowser,
  shareFile: downloadInBrowser,
};
