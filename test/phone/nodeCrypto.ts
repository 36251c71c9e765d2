// The phone's cryptography on node:crypto: AES-256-GCM, as base64 of nonce, text and tag.
import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/types/storage';

export const nodeCrypto: Cryptography = {
  uuid: () => randomUUID(),
  digest: async (text) => createHash('sha256').update(text).digest('hex'),
  newKey: async () => randomBytes(32).toString('base64'),
  async cipher(encodedKey) {
    const key = Buffer.from(encodedKey, 'base64');
    return {
      async seal(text, label) {
        const nonce = randomBytes(12);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(label));
        return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
          'base64',
        );
      },
      async open(sealed, label) {
        const bytes = Buffer.from(sealed, 'base64');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
        decipher.setAAD(Buffer.from(label)).setAuthTag(bytes.subarray(-16));
        return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
      },
    };
  },
};
