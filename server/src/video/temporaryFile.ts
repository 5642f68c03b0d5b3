import {randomUUID} from 'node:crypto';
import {open, unlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ByteSource} from './byteRange.js';

const READ_BYTE_COUNT = 256 * 1024;
const BLOCK_BYTE_COUNT = 1024 * 1024;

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
    for await (const block of joinIntoBlocks(chunks)) {
      await handle.appendFile(block);
      // The system would otherwise flush many clips at once, and PostgreSQL's commits on the same disk would wait for them.
      await handle.datasync();
    }
    const {size: byteCount} = await handle.stat();
    return {byteCount, readRange, close: () => handle.close()};
  } catch (error) {
    await handle.close();
    throw error;
  }
}

/** Joins `chunks` into blocks of at least BLOCK_BYTE_COUNT, except the last. */
async function* joinIntoBlocks(chunks: AsyncIterable<Uint8Array>) {
  const blockChunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    blockChunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= BLOCK_BYTE_COUNT) {
      yield Buffer.concat(blockChunks.splice(0));
      byteCount = 0;
    }
  }
  yield Buffer.concat(blockChunks);
}
