import { AUDIO_EXTENSIONS } from '../../src/features/import/audioFormats';
import { RESERVED_BYTES } from '../../src/features/storage/freeSpace';
import type { TransferServerOptions } from '../../src/services/TransferServer';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** The phone's rules, on a free port of the loopback interface. */
export function createLoopbackOptions(
  temporaryDirectory: string,
  accessCode: string,
): TransferServerOptions {
  return {
    address: LOOPBACK_ADDRESS,
    preferredPort: 0,
    accessCode,
    acceptedExtensions: AUDIO_EXTENSIONS,
    temporaryDirectory,
    reservedBytes: RESERVED_BYTES,
  };
}
