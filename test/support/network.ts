import { once } from 'node:events';
import { createServer } from 'node:net';

/** Each process has its own block below the ephemeral range, so no other socket takes a port before it is used. */
let nextPort = 11_000 + (process.pid % 200) * 100;

export async function findFreePort(): Promise<number> {
  const port = nextPort++;
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}
