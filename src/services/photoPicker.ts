export type PhotoSource = 'camera' | 'library';

/** Decides the resolution: a menu needs more pixels than a keepsake. */
export type PhotoPurpose = 'moment' | 'scan';

/** An upright JPEG without location metadata, in a temporary file that `FileSystem` can read. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export type PickResult =
  | { kind: 'picked'; images: [PickedImage, ...PickedImage[]] }
  | { kind: 'cancelled' }
  | { kind: 'denied'; source: PhotoSource }
  | { kind: 'storageFull' }
  | { kind: 'failed' };

export interface PickRequest {
  source: PhotoSource;
  purpose: PhotoPurpose;
  /** The camera always returns one image. */
  maxCount: number;
}

/** Failures are returned as values; neither function rejects. */
export interface PhotoPicker {
  pickImages: (request: PickRequest) => Promise<PickResult>;
  /** Opens the cropper on the file at `uri`, which stays unchanged. */
  cropImage: (uri: string, purpose: PhotoPurpose) => Promise<PickResult>;
}
