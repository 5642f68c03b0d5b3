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
import type {DocumentPicker, PickedFile} from '../services/documentPicker';
import {runSystemActivity} from './systemActivity';

type FileKind = {types: string | string[]; localFileName: string};

export const documentPicker: DocumentPicker = {
  pickSpreadsheet: maxByteCount =>
    pickFile(maxByteCount, {
      // Android's providers label a CSV file with many media types, application/octet-stream included.
      types:
        Platform.OS === 'ios' ? ['public.text', types.xlsx] : types.allFiles,
      localFileName: 'import.csv',
    }),
  pickImage: maxByteCount =>
    pickFile(maxByteCount, {
      types:
        Platform.OS === 'ios'
          ? ['public.png', 'public.jpeg']
          : ['image/png', 'image/jpeg'],
      localFileName: 'image',
    }),
};

async function pickFile(
  maxByteCount: number,
  kind: FileKind,
): Promise<PickedFile | null> {
  const pickedDocument = await pickDocument(kind);
  if (!pickedDocument) {
    return null;
  }
  // A cloud provider may not report the size, so readDocument checks it again.
  const isTooLarge = (pickedDocument.size ?? 0) > maxByteCount;
  return {
    name: pickedDocument.name ?? kind.localFileName,
    content: isTooLarge
      ? null
      : await readDocument(
          pickedDocument.uri,
          kind.localFileName,
          maxByteCount,
        ),
  };
}

async function pickDocument(kind: FileKind) {
  try {
    const [pickedDocument] = await runSystemActivity(() =>
      pick({type: kind.types}),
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
  fileName: string,
  maxByteCount: number,
): Promise<ArrayBuffer | null> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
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
