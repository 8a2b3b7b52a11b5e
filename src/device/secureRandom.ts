import { getRandomValues, randomUUID } from 'expo-crypto';

import type { SecureRandom } from '../services/SecureRandom';

export const secureRandom: SecureRandom = {
  generateUuid(): string {
    return randomUUID();
  },

  generateUint32(): number {
    const bytes = getRandomValues(new Uint8Array(Uint32Array.BYTES_PER_ELEMENT));
    return new DataView(bytes.buffer).getUint32(0);
  },
};
