import type { Logger } from '../services/Logger';

export const logger: Logger = {
  logError(message, error): void {
    console.error(message, error);
  },
};
