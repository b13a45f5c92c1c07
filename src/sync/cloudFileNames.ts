export function getChangesetName(changesetId: string): string {
  return `changeset-${changesetId}.json`;
}

export function isChangesetName(name: string): boolean {
  return /^changeset-[\da-f-]{36}\.json$/.test(name);
}

export function getPhotoName(photoId: string): string {
  return `photo-${photoId}.jpg`;
}
