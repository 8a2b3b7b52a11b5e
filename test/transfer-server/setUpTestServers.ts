import type { TransferServerOptions } from '../../src/services/TransferServer';
import { COMPILE_TIMEOUT_MS, compileSanitizedHost } from './sanitizedBuilds';
import { TestServer } from './TestServer';

type StartOptions = Partial<TransferServerOptions> & { idleTimeoutMs?: number };

/** Returns a function that starts a server. A sanitizer's finding fails the test that caused it. */
export function setUpTestServers() {
  const servers: TestServer[] = [];
  let executablePath: string;

  beforeAll(async () => {
    executablePath = await compileSanitizedHost();
  }, COMPILE_TIMEOUT_MS);

  afterEach(() => Promise.all(servers.splice(0).map(server => server.endProcess())));

  return async function startServer({ idleTimeoutMs, ...options }: StartOptions = {}) {
    const pageHtml = '<p>{{connectionState}}</p>';
    const server = new TestServer({ executablePath, pageHtml, idleTimeoutMs });
    servers.push(server);
    await server.start(options);
    return server;
  };
}
