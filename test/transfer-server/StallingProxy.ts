import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_ADDRESS } from '../../scripts/transfer-host/loopbackOptions';
import { ACCESS_CODE, type TestServer } from './TestServer';

/** Sits between the browser and the server, and stops forwarding without closing a connection. */
export class StallingProxy {
  /** A request stalls after this many bytes. At 0, no new request reaches the server. */
  maxRequestBytes = Infinity;
  private readonly sockets: Socket[] = [];
  private readonly listener = createServer(socket => this.forwardConnection(socket));

  constructor(private readonly server: TestServer) {}

  get url() {
    return `http://${this.getAuthority()}/${ACCESS_CODE}`;
  }

  async startListening() {
    await once(this.listener.listen(0, LOOPBACK_ADDRESS), 'listening');
  }

  stopListening() {
    this.listener.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  private getAuthority() {
    return `${LOOPBACK_ADDRESS}:${(this.listener.address() as AddressInfo).port}`;
  }

  private rewriteHostAndOrigin(head: Buffer) {
    const serverAuthority = new URL(this.server.origin).host;
    return Buffer.from(
      head.toString('latin1').replaceAll(this.getAuthority(), serverAuthority),
      'latin1',
    );
  }

  private forwardConnection(browserSocket: Socket) {
    const serverSocket = connect(this.server.port, LOOPBACK_ADDRESS);
    this.sockets.push(browserSocket, serverSocket);
    serverSocket.on('error', () => browserSocket.destroy()).pipe(browserSocket);
    browserSocket.on('error', () => serverSocket.destroy()).on('end', () => serverSocket.end());

    let byteCount = 0;
    browserSocket.on('data', chunk => {
      if (byteCount >= this.maxRequestBytes) {
        browserSocket.pause();
        return;
      }
      serverSocket.write(byteCount === 0 ? this.rewriteHostAndOrigin(chunk) : chunk);
      byteCount += chunk.length;
    });
  }
}
