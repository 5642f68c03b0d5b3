import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import type {DocumentPicker} from '../services/documentPicker';
import {runSystemActivity} from './systemActivity';

const LOCAL_FILE_NAME = 'import.csv';

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet(maxByteCount) {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) {
      return null;
    }
    // A cloud provider may not report the size, so readDocument checks it again.
    const isTooLarge = (pickedDocument.size ?? 0) > maxByteCount;
    return {
      name: pickedDocument.name ?? LOCAL_FILE_NAME,
      content: isTooLarge
        ? null
        : await readDocument(pickedDocument.uri, maxByteCount),
    };
  },
};

async function pickDocument() {
  try {
    // Android's providers label a CSV file with many media types, application/octet-stream included.
    const [pickedDocument] = await runSystemActivity(() =>
      pick({
        type:
          Platform.OS === 'ios' ? ['public.text', types.xlsx] : types.allFiles,
      }),
    );
    return pickedDocument;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function readDocument(
  uri: string,
  maxByteCount: number,
): Promise<ArrayBuffer | null> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: LOCAL_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('keepLocalCopy failed for the picked document');
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    const {size} = await stat(path);
    return size > maxByteCount
      ? null
      : new Uint8Array(toByteArray(await readFile(path, 'base64'))).buffer;
  } finally {
    await unlink(path);
  }
}
