import { createCipheriv, createDecipheriv, createHash, pbkdf2 } from 'react-native-quick-crypto';
import type { Crypto } from '../services/crypto';
import { createCryptoAdapter } from './createCryptoAdapter';

// The library creates native objects when it loads. Metro inlines its require into this callback,
// which keeps that work off the launch path.
export const deviceCrypto: Crypto = createCryptoAdapter(() => ({
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2,
}));
