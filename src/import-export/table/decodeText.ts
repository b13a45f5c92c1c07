import { TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse as rankEncodings } from 'chardet';

const SAMPLE_BYTE_COUNT = 4096;
const LEADING_CONTEXT_BYTE_COUNT = 1024;
const MAX_ASCII_BYTE = 0x7f;
/** chardet's score for valid UTF-8 with up to three accents. Prose can score higher as Latin-1. */
const VALID_UTF8_CONFIDENCE = 80;

/** chardet takes seconds per megabyte without a JIT, so it samples where ASCII first ends. */
export function decodeText(bytes: Uint8Array): string {
  const nonAsciiIndex = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE);
  const startIndex = Math.max(0, nonAsciiIndex - LEADING_CONTEXT_BYTE_COUNT);
  const sample = bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
  const matches = rankEncodings(sample);
  const utf8Match = matches.find(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return new TextDecoder((utf8Match ?? matches[0])?.name).decode(bytes);
}
