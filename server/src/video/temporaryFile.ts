import {randomUUID} from 'node:crypto';
import {open, unlink, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ByteSource} from './byteRange.js';

const READ_BYTE_COUNT = 256 * 1024;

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
    await writeFile(handle, chunks);
    const {size: byteCount} = await handle.stat();
    return {byteCount, readRange, close: () => handle.close()};
  } catch (error) {
    await handle.close();
    throw error;
  }
}
