import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from '../../src/native/documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {allFiles: '*/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));

const MAX_BYTE_COUNT = 4;
const COPY_PATH = 'file:///cache/a b/import.csv';

function mockDocument(
  reportedByteCount: number | null,
  actualByteCount = reportedByteCount,
) {
  jest.clearAllMocks();
  (pick as jest.Mock).mockResolvedValue([
    {
      uri: 'content://documents/1',
      name: 'starters.csv',
      size: reportedByteCount,
    },
  ]);
  (keepLocalCopy as jest.Mock).mockResolvedValue([
    {status: 'success', localUri: encodeURI(COPY_PATH)},
  ]);
  (stat as jest.Mock).mockResolvedValue({size: actualByteCount});
  jest.mocked(readFile).mockResolvedValue('77u/6Q==');
}

describe('documentPicker', () => {
  it('offers only PNG and JPEG files as images', async () => {
    mockDocument(MAX_BYTE_COUNT);

    await documentPicker.pickImage(MAX_BYTE_COUNT);

    expect(pick).toHaveBeenCalledWith({type: ['public.png', 'public.jpeg']});
  });

  it('returns the bytes without decoding them', async () => {
    mockDocument(MAX_BYTE_COUNT);

    const file = await documentPicker.pickSpreadsheet(MAX_BYTE_COUNT);

    expect(readFile).toHaveBeenCalledWith(COPY_PATH, 'base64');
    expect([...new Uint8Array(file?.content ?? new ArrayBuffer(0))]).toEqual([
      0xef, 0xbb, 0xbf, 0xe9,
    ]);
  });

  it.each([
    ['reported', MAX_BYTE_COUNT + 1],
    ['not reported', null],
  ])(
    'does not read a file over the limit whose size is %s',
    async (_case, reportedByteCount) => {
      mockDocument(reportedByteCount, MAX_BYTE_COUNT + 1);

      expect(await documentPicker.pickSpreadsheet(MAX_BYTE_COUNT)).toEqual({
        name: 'starters.csv',
        content: null,
      });
      expect(readFile).not.toHaveBeenCalled();
    },
  );

  it('deletes its copy, also when reading fails', async () => {
    mockDocument(MAX_BYTE_COUNT);
    jest.mocked(readFile).mockRejectedValue(new Error('EIO'));

    await expect(
      documentPicker.pickSpreadsheet(MAX_BYTE_COUNT),
    ).rejects.toThrow('EIO');

    expect(unlink).toHaveBeenCalledWith(COPY_PATH);
  });

  it('rejects when the document cannot be copied', async () => {
    mockDocument(MAX_BYTE_COUNT);
    (keepLocalCopy as jest.Mock).mockResolvedValue([
      {status: 'error', copyError: 'Offline'},
    ]);

    await expect(
      documentPicker.pickSpreadsheet(MAX_BYTE_COUNT),
    ).rejects.toThrow('keepLocalCopy failed');
  });

  it('returns null when the operator cancels', async () => {
    (pick as jest.Mock).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickSpreadsheet(MAX_BYTE_COUNT)).toBeNull();
  });
});
