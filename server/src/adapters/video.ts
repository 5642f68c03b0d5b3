export const LIVE_PLAYLIST_FILE_NAME = 'index.m3u8';

/** Holds 30 s at 32 Mbit/s. An adapter rejects a larger file. */
export const MAX_VIDEO_FILE_BYTE_COUNT = 128 * 1024 * 1024;

export type LiveFileRequest = {
  /** LIVE_PLAYLIST_FILE_NAME, or a name that a playlist refers to. It has no directory. */
  fileName: string;
  /** The query that a playlist or the HLS player attached to the name. */
  query: Record<string, string>;
};

/** Reads from a video recorder. An unreachable recorder rejects with an EquipmentError. */
export type VideoAdapter = {
  /** Resolves with the chunks of an MP4 file, or null when nothing was recorded in the range. The caller must iterate over them. */
  fetchClip(
    cameraId: string,
    start: Date,
    durationSeconds: number,
  ): Promise<AsyncIterable<Uint8Array> | null>;
  /** Resolves with whether the recorder has stored video of the camera within the last minute. */
  isCameraRecording(cameraId: string): Promise<boolean>;
  /** Resolves with a playlist or segment of the camera's HLS stream, or null when the stream has no such file. */
  fetchLiveFile(
    cameraId: string,
    request: LiveFileRequest,
  ): Promise<Buffer | null>;
};
