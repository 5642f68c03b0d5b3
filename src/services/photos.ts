export type PhotoSource = 'camera' | 'gallery';

/** A temporary file. Its size is that of the upright picture, in pixels. */
export type PickedPhoto = {uri: string; width: number; height: number};

export type PickResult =
  | {status: 'picked'; photo: PickedPhoto}
  | {status: 'canceled' | 'denied' | 'unavailable'};

/** A square in the pixels of the upright picture. */
export type CropRegion = {x: number; y: number; side: number};

type JpegOptions = {
  sidePx: number;
  /** From 0 to 1. */
  quality: number;
};

export type PhotoService = {
  /** Asks for the permission that the source needs, and opens the system's camera or picker. */
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  /** Returns a JPEG in base64 and leaves no file behind. */
  cropPhoto(
    photo: PickedPhoto,
    region: CropRegion,
    options: JpegOptions,
  ): Promise<string>;
  deletePhoto(photo: PickedPhoto): Promise<void>;
  openPermissionSettings(): Promise<void>;
};
