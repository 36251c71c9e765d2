import { nodeCrypto } from '@/test/phone/nodeCrypto';

import { cryptography } from './cryptography';

// The native module on WebCrypto. Like Android's, it takes bytes and nothing else, and under the Android
// preset it leaves a tag's worth of zeros after the text, as older versions do.
jest.mock('expo-crypto', () => {
  const { subtle, randomBytes } = require('node:crypto');
  const padding = Buffer.alloc(require('react-native').Platform.OS === 'android' ? 16 : 0);
  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: (key, encoding) =>
        subtle.importKey('raw', Buffer.from(key, encoding), 'AES-GCM', false, ['encrypt', 'decrypt']),
    },
    AESSealedData: { fromCombined: (bytes) => ({ iv: bytes.subarray(0, 12), rest: bytes.subarray(12) }) },
    async aesEncryptAsync(bytes, key, options) {
      const iv = randomBytes(12);
      const rest = await subtle.encrypt({ name: 'AES-GCM', iv, ...options }, key, bytes);
      return { combined: async () => Buffer.concat([iv, Buffer.from(rest)]) };
    },
    async aesDecryptAsync({ iv, rest }, key, options) {
      const opened = await subtle.decrypt({ name: 'AES-GCM', iv, ...options }, key, rest);
      return Uint8Array.from(Buffer.concat([Buffer.from(opened), padding]));
    },
  };
});

it("reads and writes the stored format, and refuses a value moved to another's name", async () => {
  const key = await cryptography.newKey();
  const [phone, reference] = await Promise.all([cryptography.cipher(key), nodeCrypto.cipher(key)]);
  const text = 'A hard day 🌊 يوم صعب';
  expect(await reference.open(await phone.seal(text, 'diary'), 'diary')).toBe(text);
  expect(await phone.open(await reference.seal(text, 'diary'), 'diary')).toBe(text);
  await expect(phone.open(await phone.seal(text, 'diary'), 'profile')).rejects.toMatchObject({
    name: 'OperationError',
  });
});

it.each(['', '{}', 'ends in a zero\0'])('reads back exactly %j', async (text) => {
  const cipher = await cryptography.cipher(await cryptography.newKey());
  expect(await cipher.open(await cipher.seal(text, 'diary'), 'diary')).toBe(text);
});
