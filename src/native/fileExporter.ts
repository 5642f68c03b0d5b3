import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type {CrashReporter} from '../services/crashReporter';
import type {FileExporter, RemoteFile} from '../services/fileExporter';
import {runSystemActivity} from './systemActivity';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/exports`;

/**
 * An Android app reads a shared file after the share sheet has closed, so that
 * file stays in the private cache until the next export or the next start.
 */
export function createFileExporter(crashReporter: CrashReporter): FileExporter {
  deleteDownloads().catch(crashReporter.reportError);

  return {
    async saveFile(file) {
      try {
        const uri = await downloadToCache(file);
        const [{error}] = await runSystemActivity(() =>
          saveDocuments({
            sourceUris: [uri],
            fileName: file.name,
            mimeType: file.contentType,
            copy: true,
          }),
        );
        if (error) {
          throw new Error(`Cannot write ${file.name}: ${error}`);
        }
        return true;
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return false;
        }
        throw error;
      } finally {
        await deleteDownloads();
      }
    },

    async shareFile(file) {
      const url = await downloadToCache(file);
      const {success} = await runSystemActivity(() =>
        Share.open({url, type: file.contentType, failOnCancel: false}),
      );
      return success;
    },
  };
}

/** Returns the file URI of the download. */
async function downloadToCache({url, headers, name}: RemoteFile) {
  await deleteDownloads();
  await mkdir(DOWNLOAD_DIRECTORY);
  // The name comes from the server and must not leave the directory.
  const path = `${DOWNLOAD_DIRECTORY}/${name.replace(/[^\w.-]/g, '_')}`;
  const {statusCode} = await downloadFile({
    fromUrl: url,
    headers,
    toFile: path,
    cacheable: false,
  }).promise;
  if (statusCode !== 200) {
    throw new Error(`Download of ${name} responded ${statusCode}`);
  }
  return `file://${path}`;
}

async function deleteDownloads(): Promise<void> {
  if (await exists(DOWNLOAD_DIRECTORY)) {
    await unlink(DOWNLOAD_DIRECTORY);
  }
}
