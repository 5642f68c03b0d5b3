import {downloadFile} from '@dr.pogodin/react-native-fs';
import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {createFileExporter} from '../../src/native/fileExporter';

const mockPaths = new Set<string>();
let mockStatusCode = 200;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async (path: string) => mockPaths.has(path),
  mkdir: async (path: string) => mockPaths.add(path),
  unlink: async (path: string) => mockPaths.delete(path),
  downloadFile: jest.fn(() => ({
    promise: Promise.resolve({statusCode: mockStatusCode}),
  })),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  url: 'https://access.example.com/report-jobs/1/file',
  headers: {Authorization: 'Bearer token'},
  name: 'card-list.csv',
  contentType: 'text/csv',
};

const createExporter = () => createFileExporter({reportError: jest.fn()});

beforeEach(() => {
  mockPaths.clear();
  mockStatusCode = 200;
  jest
    .mocked(saveDocuments)
    .mockReset()
    .mockResolvedValue([{uri: '', name: null, error: null}]);
});

it('saves an authenticated download and deletes the cached copy', async () => {
  const isSaved = await createExporter().saveFile(FILE);

  expect(isSaved).toBe(true);
  expect(downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({fromUrl: FILE.url, headers: FILE.headers}),
  );
  expect(saveDocuments).toHaveBeenCalledWith(
    expect.objectContaining({
      sourceUris: ['file:///cache/exports/card-list.csv'],
    }),
  );
  expect(mockPaths.size).toBe(0);
});

it('resolves with false when the save dialog is cancelled', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({code: 'OPERATION_CANCELED'});

  await expect(createExporter().saveFile(FILE)).resolves.toBe(false);
});

it('rejects when the system cannot write the file', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{uri: '', name: null, error: 'No space left'}]);

  await expect(createExporter().saveFile(FILE)).rejects.toThrow(
    'No space left',
  );
});

it('does not save the body of a refused download', async () => {
  mockStatusCode = 409;

  await expect(createExporter().saveFile(FILE)).rejects.toThrow('409');
  expect(saveDocuments).not.toHaveBeenCalled();
});

it('shares from inside the cache directory whatever the file name', async () => {
  jest.mocked(Share.open).mockResolvedValue({success: true, message: ''});

  await createExporter().shareFile({...FILE, name: '../a b.csv'});

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///cache/exports/.._a_b.csv'}),
  );
});
