import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Lets a closing server finish. `server.close()` ends only the connections that are idle when it is called, and
 * stops enforcing request timeouts, so a keep-alive or stalled connection would keep the process alive.
 */
export function drainConnections(server: Server, timeoutMs: number): void {
  const idleCheckTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  server.once('close', () => {
    clearInterval(idleCheckTimer);
    clearTimeout(timeoutTimer);
  });
}
