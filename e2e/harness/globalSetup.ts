import sirv from 'sirv';

import { Backend } from './backend';
import { listenOnFreePort, LOOPBACK_HOST } from './httpServer';
import { exportDevEntry } from './webExport';

/** Starts the app and its backend, and returns the function that removes them. */
export default async function startServers(): Promise<() => Promise<void>> {
  // The export comes first, so that interrupting the slowest step leaves nothing to remove.
  const exportDirectory = await exportDevEntry();

  const backend = new Backend();
  process.env.E2E_RUN_NAME = backend.runName;
  // Playwright runs the teardown on SIGINT, but not on SIGTERM.
  process.once('SIGTERM', () => void backend.stop().finally(() => process.exit(1)));
  try {
    process.env.E2E_API_URL = await backend.start();
  } catch (error) {
    await backend.stop().catch(() => undefined); // The startup error names the cause.
    throw error;
  }

  const appServer = await listenOnFreePort(sirv(exportDirectory, { single: true }));
  process.env.E2E_APP_URL = `http://${LOOPBACK_HOST}:${appServer.port}`;

  return async () => {
    await Promise.all([appServer.close(), backend.stop()]);
  };
}
