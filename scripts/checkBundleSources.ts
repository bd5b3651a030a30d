// Fails if a production bundle in dist/ holds a development or test module.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const PRODUCTION_ENTRY = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(benchmarks|dev|e2e|tests)\/|^\/(app|src)\/.*\.test\.tsx?$/;

/** Returns the modules of the platform's bundle, as paths that start at the project root. */
function readBundleSources(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  // If the format of the paths changed, DEVELOPMENT_SOURCE would silently match nothing.
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
}
