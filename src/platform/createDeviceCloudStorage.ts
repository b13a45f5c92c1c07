import {
  ICloudDocumentsModule,
  type MetadataItem,
  type TransferError,
} from '../../modules/icloud-documents/ICloudDocumentsModule';
import type { CloudFile, CloudStorage } from '../services/cloudStorage';
import { translateStorageErrors } from './translateStorageErrors';

const QUOTA_ERROR_CODES_BY_DOMAIN: Record<string, number> = {
  // NSUbiquitousFileNotUploadedDueToQuotaError
  NSCocoaErrorDomain: 4354,
  // NSFileProviderErrorInsufficientQuota
  NSFileProviderErrorDomain: -1003,
};

function classifyErrors(errors: TransferError[]): CloudFile['transferError'] {
  if (errors.length === 0) return undefined;
  const isOverQuota = errors.some(
    ({ domain, code }) => QUOTA_ERROR_CODES_BY_DOMAIN[domain] === code,
  );
  return isOverQuota ? 'quotaExceeded' : 'unavailable';
}

function toCloudFile(item: MetadataItem): CloudFile {
  return {
    name: item.name,
    // Sync writes no empty file, so 0 is an unknown size too.
    byteCount: item.byteCount > 0 ? item.byteCount : undefined,
    isDownloaded: item.isCurrent,
    isUploaded: item.isUploaded,
    hasConflicts: item.hasConflicts,
    transferError: classifyErrors(item.errors),
  };
}

export function createDeviceCloudStorage(): CloudStorage {
  return {
    getAccountId: async (knownAccountId) =>
      (await ICloudDocumentsModule.getIdentityToken(knownAccountId ?? null)) ?? undefined,
    listFiles: async () => (await ICloudDocumentsModule.listItems()).map(toCloudFile),
    startDownloads: (names) => ICloudDocumentsModule.startDownloads(names),
    copyToCloud: (sourceUri, name) =>
      translateStorageErrors(() => ICloudDocumentsModule.copyToContainer(sourceUri, name)),
    copyFromCloud: (name, destinationUri) =>
      translateStorageErrors(() => ICloudDocumentsModule.copyFromContainer(name, destinationUri)),
    deleteFile: (name) => ICloudDocumentsModule.deleteFile(name),
    discardConflicts: (name) => ICloudDocumentsModule.discardConflicts(name),
    subscribe(listener) {
      const subscription = ICloudDocumentsModule.addListener('onChange', listener);
      return () => {
        subscription.remove();
        void ICloudDocumentsModule.stopQuery();
      };
    },
  };
}
