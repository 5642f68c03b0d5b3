import {randomUUID} from 'node:crypto';
import {open, unlink, type FileHandle} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ByteSource} from './byteRange.js';

const READ_BYTE_COUNT = 256 * 1024;
/** The system would otherwise flush many clips at once, and PostgreSQL's commits on the same disk would wait for them. */
const MAX_UNSYNCED_BYTE_COUNT = 1024 * 1024;

export type TemporaryFile = ByteSource & {close: () => Promise<void>};

/** The file is unlinked before it is written, so that its space is freed by `close` and also by a crash. */
export async function writeTemporaryFile(
  chunks: AsyncIterable<Uint8Array>,
): Promise<TemporaryFile> {
  const path = join(tmpdir(), `lintel-${randomUUID()}`);
  const handle = await open(path, 'wx+', 0o600);

  // A stream from handle.createReadStream would close the shared handle when its reader disconnects.
  async function* readRange(start: number, end: number) {
    for (let position = start; position <= end; position += READ_BYTE_COUNT) {
      const byteCount = Math.min(READ_BYTE_COUNT, end + 1 - position);
      const {buffer, bytesRead} = await handle.read({
        buffer: Buffer.allocUnsafe(byteCount),
        position,
      });
      yield buffer.subarray(0, bytesRead);
    }
  }

  try {
    await unlink(path);
    const byteCount = await writeChunks(handle, chunks);
    return {byteCount, readRange, close: () => handle.close()};
  } catch (error) {
    await handle.close();
    throw error;
  }
}

/** Resolves with the number of bytes written. */
async function writeChunks(
  handle: FileHandle,
  chunks: AsyncIterable<Uint8Array>,
): Promise<number> {
  let byteCount = 0;
  let syncedByteCount = 0;
  for await (const chunk of chunks) {
    await handle.appendFile(chunk);
    byteCount += chunk.length;
    if (byteCount - syncedByteCount >= MAX_UNSYNCED_BYTE_COUNT) {
      await handle.datasync();
      syncedByteCount = byteCount;
    }
  }
  return byteCount;
}
