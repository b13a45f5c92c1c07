import { webCrypto } from '../../dev/stand-ins/webCrypto';
import { deviceCrypto } from './deviceCrypto';

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

const PLAINTEXT = new Uint8Array([1, 2, 3, 4, 5]);
const PARAMETERS = {
  key: new Uint8Array(32).fill(7),
  nonce: new Uint8Array(12).fill(8),
  associatedData: new Uint8Array([9]),
};

function toHex(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('hex');
}

test('SHA-256 agrees with WebCrypto', async () => {
  expect(toHex(await deviceCrypto.computeSha256(PLAINTEXT))).toBe(
    toHex(await webCrypto.computeSha256(PLAINTEXT)),
  );
});

test('the key of a non-ASCII password agrees with WebCrypto', async () => {
  const derivation = { password: 'Rosé 🍷', salt: new Uint8Array(16).fill(3), iterationCount: 10 };

  expect(toHex(await deviceCrypto.deriveKey(derivation))).toBe(
    toHex(await webCrypto.deriveKey(derivation)),
  );
});

test.each([
  ['a view into a larger buffer', PLAINTEXT.subarray(1, 4)],
  ['an empty chunk', new Uint8Array()],
])('WebCrypto decrypts the encryption of %s', async (_, plaintext) => {
  const chunk = await deviceCrypto.encryptChunk(plaintext, PARAMETERS);

  expect(toHex(await webCrypto.decryptChunk(chunk, PARAMETERS))).toBe(toHex(plaintext));
});

test('a chunk from WebCrypto is decrypted', async () => {
  const chunk = await webCrypto.encryptChunk(PLAINTEXT, PARAMETERS);

  expect(toHex(await deviceCrypto.decryptChunk(chunk, PARAMETERS))).toBe(toHex(PLAINTEXT));
});

test.each(['key', 'nonce', 'associatedData'])('another %s gives no plaintext', async (name) => {
  const chunk = await deviceCrypto.encryptChunk(PLAINTEXT, PARAMETERS);
  const parameters = { ...PARAMETERS, [name]: PARAMETERS[name].map((byte) => byte + 1) };

  expect(await deviceCrypto.decryptChunk(chunk, parameters)).toBeUndefined();
});

test('a correct but shortened tag gives no plaintext', async () => {
  const { ciphertext, tag } = await deviceCrypto.encryptChunk(PLAINTEXT, PARAMETERS);

  expect(
    await deviceCrypto.decryptChunk({ ciphertext, tag: tag.subarray(0, 12) }, PARAMETERS),
  ).toBeUndefined();
});
