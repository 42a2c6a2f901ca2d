import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';
import { StartupError } from '../startup';
import type { Router } from './router';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Above the usual 60 s of a reverse proxy, which answers 502 if the server closes a connection as it is reused. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Serves `app` until SIGINT or SIGTERM, and resolves once the requests in progress have finished. */
export async function serveUntilSignal(app: Router, port: number, logger: Logger): Promise<void> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, getRequestListener(app.fetch));
  await once(server.listen(port), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on PORT ${port} (${error.code}).`);
  });
  logger.info(`Overtop server listening on port ${(server.address() as AddressInfo).port}`);

  // The listeners stay installed, because a terminal and npm each deliver the same Ctrl-C.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info('Shutting down');

  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
