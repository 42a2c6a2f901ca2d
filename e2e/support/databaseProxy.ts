import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

import { DATABASE_URL } from './environment';

/** The protocol text on either side of a commit: the server's statement, and PostgreSQL's reply to it. */
const COMMIT_MESSAGES = { before: 'commit\0', after: 'COMMIT\0' };

export type CommitPhase = keyof typeof COMMIT_MESSAGES;

/** A TCP proxy to PostgreSQL, which lets a test interrupt one server's connections without affecting other tests. */
export class DatabaseProxy {
  private readonly listener = net.createServer((socket) => this.forwardConnection(socket));
  private readonly sockets = new Set<Socket>();
  private isAvailable = true;
  private interception: { message: string; onIntercept: () => void } | null = null;

  /** Returns the URL of the test database through this proxy. */
  async startListening() {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(DATABASE_URL);
    url.host = `127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
    return url.href;
  }

  /** Discards the next commit's message of `phase`, and then resolves. The server is left waiting for the reply. */
  interceptCommit(phase: CommitPhase) {
    return new Promise<void>((resolve) => {
      this.interception = { message: COMMIT_MESSAGES[phase], onIntercept: resolve };
    });
  }

  /** Closes all connections and refuses new ones, as a restart of PostgreSQL does. */
  startOutage() {
    this.isAvailable = false;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage() {
    this.isAvailable = true;
  }

  async stopListening() {
    this.startOutage();
    await once(this.listener.close(), 'close');
  }

  private forwardConnection(serverSocket: Socket) {
    if (!this.isAvailable) return serverSocket.destroy();
    const { hostname, port } = new URL(DATABASE_URL);
    const databaseSocket = net.connect(Number(port || 5432), hostname);
    this.forwardData(serverSocket, databaseSocket);
    this.forwardData(databaseSocket, serverSocket);
  }

  private forwardData(source: Socket, destination: Socket) {
    this.sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.destroy();
    });
    source.on('data', (chunk) => {
      if (this.interception && chunk.includes(this.interception.message)) {
        this.interception.onIntercept();
        this.interception = null;
      } else {
        destination.write(chunk);
      }
    });
  }
}
