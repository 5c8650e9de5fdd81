import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const DEV_BUILD = path.join(__dirname, '../../dev/dist');

/** Serves a folder on a free loopback port. */
export async function serve(folder = DEV_BUILD) {
  const server = createServer(sirv(folder, { dev: true }));
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    url: `http://localhost:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
