import type { FileSystem } from '../services/fileSystem';
import type { Unsubscribe } from '../services/subscription';

const EXTENSION = '.jpg';

/** Immutable JPEG files, each named after its photo id. Only `Journal` adds and deletes them. */
export class PhotoDirectory {
  private readonly listeners = new Set<() => void>();
  /** Saves a file system call on each render of a photo. */
  private readonly knownPhotoIds = new Set<string>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directoryUri: string,
  ) {}

  getPhotoUri(photoId: string): string {
    return `${this.directoryUri}/${photoId}${EXTENSION}`;
  }

  /** False for a photo that has not arrived from iCloud, or that the system has evicted. */
  hasPhoto(photoId: string): boolean {
    if (!this.knownPhotoIds.has(photoId) && this.fileSystem.hasFile(this.getPhotoUri(photoId))) {
      this.knownPhotoIds.add(photoId);
    }
    return this.knownPhotoIds.has(photoId);
  }

  /** Calls `listener` whenever a photo is added. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Copies under a temporary name first, so an interruption never leaves half a photo. */
  async copyPhoto(photoId: string, sourceUri: string): Promise<void> {
    const partialUri = `${this.directoryUri}/${photoId}.partial`;
    try {
      await this.fileSystem.copyFile(sourceUri, partialUri);
      await this.movePhoto(photoId, partialUri);
    } catch (error) {
      await this.fileSystem.deleteFile(partialUri);
      throw error;
    }
  }

  async movePhoto(photoId: string, sourceUri: string): Promise<void> {
    await this.fileSystem.moveFile(sourceUri, this.getPhotoUri(photoId));
    this.listeners.forEach((listener) => listener());
  }

  async deletePhoto(photoId: string): Promise<void> {
    await this.fileSystem.deleteFile(this.getPhotoUri(photoId));
    this.knownPhotoIds.delete(photoId);
  }

  /** Deletes every file, partial ones included, except the photos in `retainedIds`. */
  async deleteFilesExcept(retainedIds: ReadonlySet<string>): Promise<void> {
    for (const fileName of await this.fileSystem.listFileNames(this.directoryUri)) {
      const photoId = fileName.replace(EXTENSION, '');
      if (retainedIds.has(photoId)) continue;
      await this.fileSystem.deleteFile(`${this.directoryUri}/${fileName}`);
      this.knownPhotoIds.delete(photoId);
    }
  }
}
