import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { findFreePort, LOOPBACK_HOST } from './httpServer';
import { RESULTS_DIRECTORY, ROOT_DIRECTORY } from './paths';

const PYTHON_SCRIPT = join(ROOT_DIRECTORY, 'scripts/python.sh');
const LOG_FILE = join(RESULTS_DIRECTORY, 'server.log');
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function createEnvironment(runName: string) {
  return {
    ...process.env,
    DATABASE_URL: createDatabaseUrl(runName),
    REDIS_KEY_PREFIX: runName,
    STORAGE_DIRECTORY: join(tmpdir(), runName),
    HOST: LOOPBACK_HOST,
    PYTHONUNBUFFERED: '1',
  };
}

/** Runs a Python module on the data of the backend `runName`, and resolves to its output. */
export async function runBackendModule(runName: string, ...moduleAndArguments: string[]) {
  const { stdout } = await promisify(execFile)(PYTHON_SCRIPT, ['-m', ...moduleAndArguments], {
    env: createEnvironment(runName),
  });
  return stdout;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function isHealthy(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

async function killProcessGroup(child: ChildProcess): Promise<void> {
  if (!child.pid || !isRunning(child)) return;
  process.kill(-child.pid, 'SIGKILL');
  await once(child, 'exit');
}

/** The real API and worker, on a database, Redis prefix and storage directory of their own. */
export class Backend {
  readonly runName = `planloom_e2e_${randomBytes(6).toString('hex')}`;
  private readonly children: ChildProcess[] = [];
  private readonly environment = createEnvironment(this.runName);

  /** Resolves to the API's address once it answers. */
  async start(): Promise<string> {
    await runBackendModule(this.runName, 'dev.check_prerequisites');
    await runBackendModule(this.runName, 'dev.prepare');
    const port = await findFreePort();
    this.spawnModule('dev.web', port);
    this.spawnModule('dev.worker', port);
    const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
    await this.waitUntilHealthy(apiUrl);
    return apiUrl;
  }

  async stop(): Promise<void> {
    await Promise.all(this.children.map(killProcessGroup));
    rmSync(this.environment.STORAGE_DIRECTORY, { recursive: true, force: true });
    await Promise.all([
      runBackendModule(this.runName, 'dev.prepare', '--drop'),
      runBackendModule(this.runName, 'dev.delete_redis_keys'),
    ]);
  }

  private spawnModule(moduleName: string, apiPort: number): void {
    mkdirSync(RESULTS_DIRECTORY, { recursive: true });
    const logDescriptor = openSync(LOG_FILE, 'a');
    const child = spawn(PYTHON_SCRIPT, ['-m', moduleName], {
      env: { ...this.environment, PORT: String(apiPort) },
      stdio: ['ignore', logDescriptor, logDescriptor],
      // A process group of its own lets stop() end the worker's pool processes too.
      detached: true,
    });
    closeSync(logDescriptor);
    this.children.push(child);
    process.once('exit', () => void killProcessGroup(child));
  }

  private async waitUntilHealthy(apiUrl: string): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isHealthy(apiUrl))) {
      if (!this.children.every(isRunning) || Date.now() > deadline) {
        throw new Error(`The API or the worker did not start:\n${readFileSync(LOG_FILE, 'utf8')}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
