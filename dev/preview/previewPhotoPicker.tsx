import type { Frame } from '../../src/domain/recognizedPage';
import { StorageFullError } from '../../src/services/errors';
import type { FileSystem } from '../../src/services/fileSystem';
import type { PhotoPicker, PickedImage, PickResult } from '../../src/services/photoPicker';
import { chooseFiles, readBlob, writeTemporaryFile } from './browserFiles';
import { CropArea } from './CropArea';
import type { PreviewDialogs } from './previewDialogs';

/** Both the camera and the library open the browser's file chooser. */
export function createPreviewPhotoPicker(
  fileSystem: FileSystem,
  dialogs: PreviewDialogs,
): PhotoPicker {
  async function saveAsJpeg(image: ImageBitmap): Promise<PickedImage> {
    const { width, height } = image;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: await writeTemporaryFile(fileSystem, blob), width, height };
  }

  async function saveImages(pendingImages: Promise<ImageBitmap>[]): Promise<PickResult> {
    try {
      const images = await Promise.all(pendingImages);
      const [first, ...others] = await Promise.all(images.map(saveAsJpeg));
      return first ? { kind: 'picked', images: [first, ...others] } : { kind: 'cancelled' };
    } catch (error) {
      return { kind: error instanceof StorageFullError ? 'storageFull' : 'failed' };
    }
  }

  function requestCropFrame(imageUrl: string, image: ImageBitmap): Promise<Frame | undefined> {
    let frame = { left: 0, top: 0, width: image.width, height: image.height };
    return new Promise((resolve) =>
      dialogs.showDialog({
        title: 'Drag over the part to keep',
        content: <CropArea imageUrl={imageUrl} image={image} onChange={(next) => (frame = next)} />,
        buttons: [
          { label: 'Choose', onSelect: () => resolve(frame) },
          { label: 'Cancel', onSelect: () => resolve(undefined) },
        ],
      }),
    );
  }

  return {
    async pickImages({ maxCount }) {
      const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
      return saveImages(files.slice(0, maxCount).map((file) => createImageBitmap(file)));
    },
    async cropImage(uri) {
      const image = await createImageBitmap(await readBlob(fileSystem, uri));
      const frame = await requestCropFrame(fileSystem.resolveImageUri(uri), image);
      if (frame === undefined) return { kind: 'cancelled' };
      return saveImages([
        createImageBitmap(image, frame.left, frame.top, frame.width, frame.height),
      ]);
    },
  };
}
