import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HostServer } from '../../scripts/transfer-host/HostServer';
import {
  createLoopbackOptions,
  LOOPBACK_ADDRESS,
} from '../../scripts/transfer-host/loopbackOptions';
import type { TransferEvent, TransferServerOptions } from '../../src/services/TransferServer';

export const ACCESS_CODE = '482916';

type EventType = TransferEvent['type'];
type EventOfType<Type extends EventType> = Extract<TransferEvent, { type: Type }>;

/** The compiled server with a directory of its own and a record of its events. */
export class TestServer extends HostServer {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'hearmark-transfer-'));
  readonly events: TransferEvent[] = [];
  port = 0;
  /** When false, the test calls `completeUpload` itself. */
  completesUploads = true;

  constructor(hostOptions: ConstructorParameters<typeof HostServer>[0]) {
    super(hostOptions);
    this.subscribe(event => {
      this.events.push(event);
      if (event.type === 'uploadDone' && this.completesUploads) {
        this.completeUpload(event.uploadId, null);
      }
    });
  }

  get origin() {
    return `http://${LOOPBACK_ADDRESS}:${this.port}`;
  }

  get url() {
    return `${this.origin}/${ACCESS_CODE}`;
  }

  /** A restart keeps the port. */
  async start(overrides: Partial<TransferServerOptions> = {}) {
    const options = createLoopbackOptions(this.directory, ACCESS_CODE);
    const boundAddress = await super.start({ ...options, preferredPort: this.port, ...overrides });
    this.port = boundAddress.port;
    return boundAddress;
  }

  listFiles() {
    return readdirSync(this.directory);
  }

  getEvents<Type extends EventType>(type: Type) {
    return this.events.filter((event): event is EventOfType<Type> => event.type === type);
  }

  /** Resolves with the event at `index` among those of `type`, earlier ones included. */
  waitForEvent<Type extends EventType>(type: Type, index = 0) {
    return new Promise<EventOfType<Type>>(resolve => {
      const checkEvents = () => {
        const event = this.getEvents(type)[index];
        if (event) {
          resolve(event);
        }
      };
      this.subscribe(checkEvents);
      checkEvents();
    });
  }

  async endProcess() {
    try {
      await super.endProcess();
    } finally {
      rmSync(this.directory, { recursive: true, force: true });
    }
  }
}
