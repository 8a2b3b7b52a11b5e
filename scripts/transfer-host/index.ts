import { randomInt } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { TransferEvent } from '../../src/services/TransferServer';
import { buildPageHtml } from '../../transfer-page/buildPageHtml';
import { compileHost, RELEASE_FLAGS } from './compileExecutable';
import { HostServer } from './HostServer';
import { createLoopbackOptions } from './loopbackOptions';
import { renameUpload } from './renameUpload';

const PREFERRED_PORT = 8080;

function parseOutputDirectory(): string {
  const { directory } = parseArgs({ options: { directory: { type: 'string' } } }).values;
  if (!directory) {
    throw new Error('Usage: npm run transfer:host -- --directory DIR');
  }
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '.', directory);
}

function handleEvent(event: TransferEvent, server: HostServer): void {
  if (event.type === 'uploadFailed') {
    console.log(`Failed ${event.name}: ${event.reason}`);
  } else if (event.type === 'uploadDone') {
    try {
      console.log(`Received ${renameUpload(event.path, event.name)} (${event.sizeBytes} bytes)`);
      server.completeUpload(event.uploadId, null);
    } catch (error) {
      console.log(`Failed ${event.name}: ${String(error)}`);
      rmSync(event.path, { force: true });
      server.completeUpload(event.uploadId, "This file couldn't be saved under its name");
    }
  }
}

async function runTransferHost(): Promise<void> {
  const outputDirectory = parseOutputDirectory();
  mkdirSync(outputDirectory, { recursive: true });

  console.log('Compiling the transfer server…');
  const executablePath = await compileHost(RELEASE_FLAGS);
  const server = new HostServer({ executablePath, pageHtml: buildPageHtml() });
  server.subscribe(event => handleEvent(event, server));
  process.on('SIGINT', () => void server.endProcess());
  process.on('SIGTERM', () => void server.endProcess());

  const accessCode = String(randomInt(1_000_000)).padStart(6, '0');
  const { address, port } = await server.start({
    ...createLoopbackOptions(outputDirectory, accessCode),
    preferredPort: PREFERRED_PORT,
  });
  console.log(`Open http://${address}:${port}/${accessCode}`);
  console.log(`Uploads are kept in ${outputDirectory}. Press Ctrl+C to stop.`);
  await server.exited;
}

runTransferHost().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
