/** Reads from a video recorder. An unreachable recorder rejects with an EquipmentError. */
export type VideoAdapter = {
  /** Resolves with an MP4 file, or null when nothing was recorded in the range. */
  fetchClip(
    cameraId: string,
    start: Date,
    durationSeconds: number,
  ): Promise<Buffer | null>;
};
