import { parse as parseUuid, v5 as createNameUuid } from 'uuid';
import { MINUTE_MS } from '../domain/localTime';
import { collapseWhitespace, foldText } from '../domain/text';
import type { FormatId, KeyPart } from './formats/importFormat';

// Any change to this file's output makes the next import repeat every moment of an earlier one.
const NAMESPACE = parseUuid('7c1f5b0e-3d52-4a8b-9e67-52b8d1c4a9f3');
/** Word processors replace these with one another. */
const QUOTES_AND_DASHES = /['"‘’“”–—-]/g;

const encoder = new TextEncoder();

function formatKeyPart(part: KeyPart = ''): string {
  if (typeof part !== 'object') return String(part);
  // A spreadsheet program drops the seconds when it saves a file again.
  return String(Math.floor(part.wallTimeMs / MINUTE_MS) - (part.utcOffsetMinutes ?? 0));
}

/** Returns the same id on every device, whatever the letter case and spacing of `sourceKey`. */
export function createMomentId(formatId: FormatId, sourceKey: KeyPart[]): string {
  const key = foldText(sourceKey.map(formatKeyPart).join('|')).replace(QUOTES_AND_DASHES, '');
  // uuid's own encoder throws on an unpaired surrogate, which JSON can contain.
  return createNameUuid(encoder.encode(`${formatId}|${collapseWhitespace(key)}`), NAMESPACE);
}
