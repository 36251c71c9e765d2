// AES-256-GCM by the phone's own implementation.
import { fromByteArray, toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from '@/types/storage';

const nonceAndTagBytes = 12 + 16;

const bytesOf = (text: string) => new TextEncoder().encode(text);

export const cryptography: Cryptography = {
  uuid: randomUUID,
  digest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  newKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  async cipher(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      async seal(text, label) {
        const sealed = await aesEncryptAsync(bytesOf(text), key, { additionalData: bytesOf(label) });
        return fromByteArray(await sealed.combined());
      },
      async open(encoded, label) {
        const combined = toByteArray(encoded);
        // Android's fromCombined takes only bytes, though its type allows base64.
        const sealed = AESSealedData.fromCombined(combined);
        const opened = await aesDecryptAsync(sealed, key, { additionalData: bytesOf(label) });
        // Android hands back its whole buffer, which older versions make longer than the text.
        return new TextDecoder().decode(opened.subarray(0, combined.length - nonceAndTagBytes));
      },
    };
  },
};
