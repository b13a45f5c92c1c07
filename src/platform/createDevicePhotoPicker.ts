import { Paths } from 'expo-file-system';
import { Image } from 'react-native';
import ImageCropPicker, {
  type Image as PickerImage,
  type Options as PickerOptions,
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import type {
  PhotoPicker,
  PhotoPurpose,
  PickedImage,
  PickRequest,
  PickResult,
} from '../services/photoPicker';
import { createPickerGuard } from './createPickerGuard';

/**
 * Re-encoding turns the pixels upright and drops all metadata. Without `forceJpg`, a multiple
 * pick keeps the original bytes, GPS position included.
 */
const JPEG_OPTIONS = { mediaType: 'photo', forceJpg: true } as const;

const OPTIONS_BY_PURPOSE = {
  moment: {
    ...JPEG_OPTIONS,
    compressImageMaxWidth: 2048,
    compressImageMaxHeight: 2048,
    compressImageQuality: 0.8,
  },
  scan: {
    ...JPEG_OPTIONS,
    compressImageMaxWidth: 4096,
    compressImageMaxHeight: 4096,
    compressImageQuality: 0.9,
  },
} satisfies Record<PhotoPurpose, PickerOptions>;

/** An upper bound on the temporary files that one pick writes. */
const MAX_PICK_BYTE_COUNT = 100 * 1024 * 1024;

async function openSource({ source, purpose, maxCount }: PickRequest): Promise<PickerImage[]> {
  const options = OPTIONS_BY_PURPOSE[purpose];
  if (source === 'camera') return [await ImageCropPicker.openCamera(options)];
  if (maxCount > 1) {
    return ImageCropPicker.openPicker({ ...options, multiple: true, maxFiles: maxCount });
  }
  return [await ImageCropPicker.openPicker(options)];
}

async function openCropper(uri: string, purpose: PhotoPurpose): Promise<PickerImage[]> {
  // The cropper always scales its result to fit `width` and `height`, and its first selection
  // has their aspect ratio. The source's own size selects the whole photo and loses no detail.
  const { width, height } = await Image.getSize(uri);
  const image = await ImageCropPicker.openCropper({
    ...OPTIONS_BY_PURPOSE[purpose],
    path: uri,
    width,
    height,
    freeStyleCropEnabled: true,
    cropperChooseText: 'Done',
  });
  return [image];
}

/** The library returns a bare path, and fractional dimensions after downscaling. */
function convertImage({ path, width, height }: PickerImage): PickedImage {
  return { uri: `file://${encodeURI(path)}`, width: Math.round(width), height: Math.round(height) };
}

function convertImages(images: PickerImage[]): PickResult {
  // A multiple pick does not check that each photo loaded, as from iCloud Photos while offline.
  if (images.some((image) => image.size === 0)) return { kind: 'failed' };
  const [firstImage, ...otherImages] = images.map(convertImage);
  if (firstImage === undefined) return { kind: 'cancelled' };
  return { kind: 'picked', images: [firstImage, ...otherImages] };
}

function convertError(error: unknown): PickResult {
  switch ((error as { code?: PickerErrorCode }).code) {
    case 'E_PICKER_CANCELLED':
      return { kind: 'cancelled' };
    case 'E_NO_CAMERA_PERMISSION':
      return { kind: 'denied', source: 'camera' };
    case 'E_NO_LIBRARY_PERMISSION':
      return { kind: 'denied', source: 'library' };
    case 'E_CANNOT_SAVE_IMAGE':
      // A multiple pick also gives this code for a photo that did not load.
      return { kind: Paths.availableDiskSpace < MAX_PICK_BYTE_COUNT ? 'storageFull' : 'failed' };
    default:
      return { kind: 'failed' };
  }
}

export function createDevicePhotoPicker(): PhotoPicker {
  // A second native call would replace the first one's callbacks.
  const runPicker = createPickerGuard();

  async function presentPicker(openPicker: () => Promise<PickerImage[]>): Promise<PickResult> {
    try {
      return convertImages((await runPicker(openPicker)) ?? []);
    } catch (error) {
      return convertError(error);
    }
  }

  return {
    pickImages: (request) => presentPicker(() => openSource(request)),
    cropImage: (uri, purpose) => presentPicker(() => openCropper(uri, purpose)),
  };
}
