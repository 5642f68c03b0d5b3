import type {Queryable} from '../db/pool.js';

const CHUNK_BYTE_COUNT = 128 * 1024;

/** Stores the bytes of `source` and returns their count. */
export async function writeReportFile(
  database: Queryable,
  jobId: string,
  source: AsyncIterable<Buffer>,
): Promise<number> {
  let chunkIndex = 0;
  let byteCount = 0;
  for await (const chunk of groupIntoChunks(source)) {
    await database.query(
      'INSERT INTO report_file_chunks (report_job_id, chunk_index, data) VALUES ($1, $2, $3)',
      [jobId, chunkIndex++, chunk],
    );
    byteCount += chunk.length;
  }
  return byteCount;
}

async function* groupIntoChunks(source: AsyncIterable<Buffer>) {
  const buffers: Buffer[] = [];
  let byteCount = 0;
  for await (const buffer of source) {
    buffers.push(buffer);
    byteCount += buffer.length;
    if (byteCount >= CHUNK_BYTE_COUNT) {
      yield Buffer.concat(buffers.splice(0));
      byteCount = 0;
    }
  }
  if (byteCount > 0) {
    yield Buffer.concat(buffers);
  }
}

/** One query per chunk, so a slow reader holds no connection. Throws if the file is deleted meanwhile. */
export async function* readReportFile(
  database: Queryable,
  jobId: string,
  byteCount: number,
): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0, offset = 0; offset < byteCount; chunkIndex++) {
    const {rows} = await database.query<{data: Buffer}>(
      'SELECT data FROM report_file_chunks WHERE report_job_id = $1 AND chunk_index = $2',
      [jobId, chunkIndex],
    );
    const [chunk] = rows;
    if (!chunk) {
      throw new Error(`Chunk ${chunkIndex} of report job ${jobId} is missing`);
    }
    offset += chunk.data.length;
    yield chunk.data;
  }
}

export async function deleteReportFile(
  database: Queryable,
  jobId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM report_file_chunks WHERE report_job_id = $1',
    [jobId],
  );
}

/** Deletes the files that have expired, and the partial files of failed jobs. */
export async function deleteObsoleteReportFiles(
  database: Queryable,
): Promise<void> {
  await database.query(
    `DELETE FROM report_file_chunks USING report_jobs
     WHERE report_jobs.id = report_job_id
       AND status IN ('sent', 'failed')
       AND (file_expires_at IS NULL OR file_expires_at <= $1)`,
    [new Date()],
  );
}
