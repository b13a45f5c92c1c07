import { toHex } from '@exodus/bytes/hex.js';
import type { Crypto } from '../services/crypto';

/** The SHA-256 of each archive entry, as `sha256sum` prints it. Tar checks no content itself. */
export class ChecksumList {
  private readonly lines: string[] = [];

  constructor(private readonly crypto: Crypto) {}

  async addEntry(name: string, bytes: Uint8Array): Promise<void> {
    this.lines.push(`${toHex(await this.crypto.computeSha256(bytes))}  ${name}\n`);
  }

  getText(): string {
    return this.lines.join('');
  }
}
