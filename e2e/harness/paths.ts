import { join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const RESULTS_DIRECTORY = join(ROOT_DIRECTORY, 'test-results');
export const SCREENSHOTS_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');
