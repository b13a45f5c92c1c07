import { ImportError, type ImportErrorCode } from '../ImportError';

export const MAX_FILE_BYTE_COUNT = 20_000_000;
/** Includes the name of a ZIP archive's first entry, which tells a workbook from other archives. */
export const SIGNATURE_BYTE_COUNT = 128;

const SIGNATURES: { pattern: RegExp; code: ImportErrorCode; description: string }[] = [
  { pattern: /^(WJBACKUP|manifest\.json\0)/, code: 'backup_file', description: 'a journal backup' },
  {
    pattern: /^PK\x03\x04.{26}(\[Content_Types]|_rels\/|docProps\/|xl\/|mimetype|Index\/)/s,
    code: 'workbook_file',
    description: 'a workbook',
  },
  { pattern: /^\xd0\xcf\x11\xe0/, code: 'workbook_file', description: 'an Excel 97 workbook' },
  { pattern: /^PK\x03\x04/, code: 'zip_file', description: 'a ZIP archive' },
  {
    pattern: /^(%PDF|\xff\xd8\xff|\x89PNG|\0.{3}ftyp)/s,
    code: 'unsupported_format',
    description: 'a PDF, an image or a video',
  },
];

/** Refuses a file by its first bytes and its size, so that the caller need not read it. */
export function assertImportableFile(leadingBytes: Uint8Array, byteCount: number): void {
  const prefix = String.fromCharCode(...leadingBytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const signature = SIGNATURES.find(({ pattern }) => pattern.test(prefix));
  if (signature) {
    throw new ImportError(signature.code, `The file is ${signature.description}, not CSV or JSON`);
  }
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportError('too_large', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`);
  }
}
