import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import type { Unsubscribe } from '../../src/services/EventSource';
import type {
  BoundAddress,
  TransferEvent,
  TransferServer,
  TransferServerOptions,
} from '../../src/services/TransferServer';

interface HostOptions {
  executablePath: string;
  pageHtml: string;
  /** Replaces the server's default. */
  idleTimeoutMs?: number;
}

interface Reply {
  type: 'reply';
  port?: number;
  error?: string;
}

/** The phone's server core in a child process. HostMain.cpp is the other end of the protocol. */
export class HostServer implements TransferServer {
  readonly childProcess: ChildProcessWithoutNullStreams;
  /** Rejects with the error output if the process crashes or a sanitizer reports a fault. */
  readonly exited: Promise<void>;
  private readonly listeners = new Set<(event: TransferEvent) => void>();
  private readonly replyResolvers: ((reply: Reply) => void)[] = [];

  constructor(private readonly hostOptions: HostOptions) {
    // Detached, so that Ctrl+C cannot end the process before it has deleted its partial files.
    this.childProcess = spawn(hostOptions.executablePath, { detached: true });
    this.exited = this.waitForExit();
    createInterface(this.childProcess.stdout).on('line', line => {
      const message = JSON.parse(line) as Reply | TransferEvent;
      if (message.type === 'reply') {
        this.replyResolvers.shift()?.(message);
      } else {
        this.listeners.forEach(listener => listener(message));
      }
    });
  }

  async start(options: TransferServerOptions): Promise<BoundAddress> {
    this.sendCommand(
      'start',
      options.address,
      options.preferredPort,
      options.accessCode,
      ...options.acceptedExtensions,
      '',
      options.temporaryDirectory,
      options.reservedBytes,
      this.hostOptions.pageHtml,
      this.hostOptions.idleTimeoutMs ?? '',
    );
    const { port, error } = await this.waitForReply();
    if (port === undefined) {
      throw new Error(error);
    }
    return { address: options.address, port };
  }

  async stop(): Promise<void> {
    this.sendCommand('stop');
    await this.waitForReply();
  }

  completeUpload(uploadId: string, errorMessage: string | null): void {
    if (errorMessage === null) {
      this.sendCommand('acceptUpload', uploadId);
    } else {
      this.sendCommand('rejectUpload', uploadId, errorMessage);
    }
  }

  setStopTimeout(timeoutMs: number | null): void {
    this.sendCommand('setStopTimeout', timeoutMs ?? '');
  }

  subscribe(listener: (event: TransferEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Stops the server and waits for the process to exit. */
  endProcess(): Promise<void> {
    this.childProcess.stdin.end();
    return this.exited;
  }

  private sendCommand(...fields: (string | number)[]): void {
    if (this.childProcess.stdin.writable) {
      this.childProcess.stdin.write(fields.map(field => `${field}\0`).join(''));
    }
  }

  private waitForReply(): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.replyResolvers.push(resolve);
      this.exited.catch(reject);
    });
  }

  private async waitForExit(): Promise<void> {
    const [errorOutput] = await Promise.all([
      text(this.childProcess.stderr),
      once(this.childProcess, 'close'),
    ]);
    const { exitCode, signalCode } = this.childProcess;
    if (exitCode !== 0) {
      throw new Error(`transfer server exited with ${signalCode ?? exitCode}\n${errorOutput}`);
    }
  }
}
