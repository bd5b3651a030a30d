// Writes server/openapi.json, then the app's API types and field limits from it.
// With --check, it also exits with status 1 if any of those files was stale.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import openapiTS, { astToString } from 'openapi-typescript';

import { collectFieldLimits } from './fieldLimits';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/generated/schema.d.ts';
const LIMITS_PATH = 'src/api/generated/fieldLimits.ts';
const HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

function readIfPresent(path: string): string | undefined {
  return existsSync(path) ? readFileSync(path, 'utf8') : undefined;
}

function writeGeneratedFile(path: string, source: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, HEADER + source);
}

function writeOpenApiDocument(): void {
  const { status } = spawnSync('scripts/python.sh', ['-m', 'planloom.openapi'], {
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

async function writeAppFiles(): Promise<void> {
  const document = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'));
  const limits = JSON.stringify(collectFieldLimits(document.components.schemas), null, 2);
  writeGeneratedFile(LIMITS_PATH, `export const fieldLimits = ${limits} as const;\n`);

  // Disabling defaultNonNullable makes a request field that has a default optional.
  const types = await openapiTS(document, { defaultNonNullable: false });
  writeGeneratedFile(TYPES_PATH, astToString(types));
}

async function generateApi(): Promise<void> {
  const paths = [OPENAPI_PATH, TYPES_PATH, LIMITS_PATH];
  const previousContents = paths.map(readIfPresent);
  writeOpenApiDocument();
  await writeAppFiles();

  const stalePaths = paths.filter((path, index) => readIfPresent(path) !== previousContents[index]);
  if (process.argv.includes('--check') && stalePaths.length > 0) {
    console.error(`Regenerated stale files. Commit them: ${stalePaths.join(', ')}`);
    process.exitCode = 1;
  }
}

void generateApi();
