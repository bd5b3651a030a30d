import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './paths';

const DEV_DIRECTORY = join(ROOT_DIRECTORY, 'dev');
const OUTPUT_DIRECTORY = join(DEV_DIRECTORY, '.cache/web');
const HASH_FILE = join(OUTPUT_DIRECTORY, 'source-hash');
const SOURCE_PATHS = ['app', 'assets', 'config', 'dev', 'src', 'package-lock.json'];
const UNBUNDLED_NAME = /^\.|^(android|dist|ios)$|\.test\.tsx?$|\.d\.ts$/;

function listSourceFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !UNBUNDLED_NAME.test(name))
    .flatMap((name) => listSourceFiles(join(path, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of SOURCE_PATHS.flatMap((path) => listSourceFiles(join(ROOT_DIRECTORY, path)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the last export has the same sources. */
export async function exportDevEntry(): Promise<string> {
  const sourceHash = hashSources();
  if (existsSync(HASH_FILE) && readFileSync(HASH_FILE, 'utf8') === sourceHash) {
    return OUTPUT_DIRECTORY;
  }
  console.log('Exporting the dev entry...');
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: DEV_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  writeFileSync(HASH_FILE, sourceHash);
  return OUTPUT_DIRECTORY;
}
